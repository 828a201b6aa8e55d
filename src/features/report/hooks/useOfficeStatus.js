import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../runtime/RuntimeContext';
import { getOfficeStatus } from '../api/reportApi';
import { reportKeys } from '../api/reportKeys';

export function useOfficeStatus() {
  const api = useApi();
  return useQuery({
    queryKey: reportKeys.officeStatus,
    queryFn: () => getOfficeStatus(api),
  });
}
