import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../runtime/RuntimeContext';
import { listDeletionBlockers } from '../api/privacyApi';

/** The prefix makes every change to an application refetch the blockers. */
export const deletionBlockersKey = [
  ...queryKeys.applicationLists,
  'deletionBlockers',
];

export function useDeletionBlockers() {
  const api = useApi();
  return useQuery({
    queryKey: deletionBlockersKey,
    queryFn: () => listDeletionBlockers(api),
  });
}
