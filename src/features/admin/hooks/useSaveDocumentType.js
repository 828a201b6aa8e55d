import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../runtime/RuntimeContext';
import { upsertItem } from '../../../utils/arrays';
import { createDocumentType, updateDocumentType } from '../api/adminApi';
import { isRevisionConflict } from '../utils/isRevisionConflict';
import { buildTypeInput } from '../utils/typeValues';

/** A mutation that takes the editor's values and `expectedRevision`. Without a `typeId` it creates a type. */
export function useSaveDocumentType(typeId, { onSuccess, onError }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: values =>
      typeId
        ? updateDocumentType(api, typeId, buildTypeInput(values))
        : createDocumentType(api, buildTypeInput(values)),
    onSuccess: savedType => {
      queryClient.setQueryData(queryKeys.documentTypes, documentTypes =>
        upsertItem(documentTypes, savedType, 'id'),
      );
      onSuccess(savedType);
    },
    onError: async error => {
      if (isRevisionConflict(error))
        await queryClient.invalidateQueries({
          queryKey: queryKeys.documentTypes,
        });
      onError?.(error);
    },
  });
}
