import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../runtime/RuntimeContext';
import { getOffice } from '../../catalog/api/catalogApi';
import { updateOffice } from '../api/adminApi';
import { isRevisionConflict } from '../utils/isRevisionConflict';
import { buildOfficeInput } from '../utils/officeValues';

/** A mutation that takes a function from the current office to the changed fields of OfficeInput. */
export function useUpdateOffice({ onSuccess, onError }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async getChanges => {
      // PUT replaces the whole office, so a cached copy would conflict with an unrelated edit too.
      const office = await getOffice(api);
      return updateOffice(api, {
        ...buildOfficeInput(office),
        ...getChanges(office),
      });
    },
    onSuccess: savedOffice => {
      queryClient.setQueryData(queryKeys.office, savedOffice);
      onSuccess();
    },
    onError: async error => {
      if (isRevisionConflict(error))
        await queryClient.invalidateQueries({ queryKey: queryKeys.office });
      onError?.(error);
    },
  });
}
