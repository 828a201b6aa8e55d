import { useQuery } from '@tanstack/react-query';
import { getApplicationKey } from '../../../api/queryKeys';
import { persistedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { useProfile } from '../../profile/hooks/useProfile';
import { getApplication } from '../api/applicationsApi';

// Staff hold an application only while it is on screen, so that each viewing is a logged read.
const staffQueryOptions = { gcTime: 0, staleTime: 0 };

export function useApplication(applicationId, queryOptions) {
  const api = useApi();
  const isResident = useProfile().data.role === 'resident';
  return useQuery({
    ...(isResident ? persistedQueryOptions : staffQueryOptions),
    queryKey: getApplicationKey(applicationId),
    queryFn: () => getApplication(api, applicationId),
    ...queryOptions,
  });
}
