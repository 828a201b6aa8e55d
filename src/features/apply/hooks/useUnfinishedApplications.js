import { useQuery } from '@tanstack/react-query';
import { persistedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listApplications } from '../../applications/api/applicationsApi';
import { OPEN_STATES } from '../../applications/utils/openStates';
import { unfinishedApplicationsKey } from '../utils/draftCache';

// One page holds them all: a resident has at most 20 drafts, and one open application per type.
const PAGE_SIZE = 100;

/** The server's drafts and open applications, as ApplicationSummary rows. */
export function useUnfinishedApplications() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: unfinishedApplicationsKey,
    async queryFn() {
      const { items } = await listApplications(api, {
        state: ['Draft', ...OPEN_STATES],
        limit: PAGE_SIZE,
      });
      return items;
    },
  });
}
