import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../runtime/RuntimeContext';
import { deleteAttachment } from '../api/attachmentsApi';
import { storeSlotAttachments } from '../utils/attachmentCache';

export function useRemoveAttachment(attachment) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAttachment(api, attachment.id),
    onSuccess: () => storeSlotAttachments(queryClient, attachment, []),
  });
}
