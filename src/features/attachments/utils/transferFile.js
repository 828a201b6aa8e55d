import { getApplication } from '../../applications/api/applicationsApi';
import { createAttachment, uploadAttachment } from '../api/attachmentsApi';
import { findUploadedAttachment } from './attachmentFiles';
import { getStoredFileUri } from './prepareFile';

/**
 * Makes one attempt to store `upload` on the server, and returns the attachment.
 * Each attempt requests its own upload URL, so none is persisted or reused after it expires.
 */
export async function transferFile(
  { adapters: { fileStore }, api },
  { uid, upload, signal, onAttachmentCreated, onProgress },
) {
  const storedAttachment = await findStoredAttachment(api, upload);
  if (storedAttachment) return storedAttachment;

  const fileUri = await getStoredFileUri(fileStore, uid, upload.fileName);

  // Creating an attachment voids the slot's unfinished one, which may belong to a newer upload.
  if (signal.aborted) throw new Error(`upload ${upload.id} was aborted`);
  const { id, uploadUrl } = await createAttachment(api, upload);
  onAttachmentCreated(id);

  return uploadAttachment(fileStore, fileUri, {
    url: api.resolveUrl(uploadUrl),
    mime: upload.mime,
    signal,
    onProgress,
  });
}

/** Returns the attachment of an earlier attempt that succeeded but whose response was lost. */
async function findStoredAttachment(api, upload) {
  if (!upload.attachmentId) return null;
  const { attachments } = await getApplication(api, upload.applicationId);
  const attachment = findUploadedAttachment(attachments, upload.kind);
  return attachment?.id === upload.attachmentId ? attachment : null;
}
