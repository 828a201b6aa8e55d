import { getApplicationKey } from '../../../api/queryKeys';
import { invalidateApplication } from '../../applications/utils/applicationCache';

/** Replaces the cached attachments of one slot. The refetch supersedes any older request in flight. */
export function storeSlotAttachments(
  queryClient,
  { applicationId, kind },
  slotAttachments,
) {
  queryClient.setQueryData(
    getApplicationKey(applicationId),
    application =>
      application && {
        ...application,
        attachments: [
          ...application.attachments.filter(
            attachment => attachment.kind !== kind,
          ),
          ...slotAttachments,
        ],
      },
  );
  invalidateApplication(queryClient, applicationId);
}
