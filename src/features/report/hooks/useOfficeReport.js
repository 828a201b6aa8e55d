import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../runtime/RuntimeContext';
import { getOfficeReport } from '../api/reportApi';
import { reportKeys } from '../api/reportKeys';

export function useOfficeReport(period) {
  const api = useApi();
  return useQuery({
    queryKey: [...reportKeys.officeReports, period],
    queryFn: () => getOfficeReport(api, period),
  });
}
