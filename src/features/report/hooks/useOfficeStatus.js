import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../runtime/RuntimeContext';
import { getOfficeStatus } from '../api/reportApi';
import { reportKeys } from '../api/reportKeys';

/** The response includes the office, so this query also keeps the cached office current. */
export function useOfficeStatus() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function fetchStatus() {
    const { office, ...counts } = await getOfficeStatus(api);
    // The administrator can save the office while this request is in flight.
    queryClient.setQueryData(queryKeys.office, cachedOffice =>
      cachedOffice?.revision > office.revision ? cachedOffice : office,
    );
    return counts;
  }

  return useQuery({
    queryKey: reportKeys.officeStatus,
    queryFn: fetchStatus,
  });
}
