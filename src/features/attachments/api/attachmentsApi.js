import { ApiError } from '../../../api/ApiError';

/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {Schemas['AttachmentInput'] & { applicationId: string }} file
 * @returns {Promise<Schemas['AttachmentUpload']>}
 */
export function createAttachment(
  api,
  { applicationId, kind, mime, sizeBytes },
) {
  return api.post(`/applications/${applicationId}/attachments`, {
    kind,
    mime,
    sizeBytes,
  });
}

/**
 * Sends the file through `fileStore`, because axios would copy its bytes through JavaScript.
 * @param {typeof import('../../../adapters/fileStore').fileStore} fileStore
 * @param {string} fileUri
 * @param {{ url: string, mime: string, signal: AbortSignal, onProgress: (bytesSent: number) => void }} request
 * @returns {Promise<Schemas['Attachment']>}
 */
export async function uploadAttachment(fileStore, fileUri, request) {
  const { status, body } = await fileStore
    .uploadFile(fileUri, request)
    .catch(() => {
      throw new ApiError();
    });
  if (status !== 200) throw new ApiError({ status, data: parseProblem(body) });
  return JSON.parse(body);
}

// A proxy in front of the server reports its own errors as HTML.
function parseProblem(body) {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/**
 * @param {ApiClient} api
 * @param {string} attachmentId
 * @returns {Promise<Schemas['SignedUrl']>}
 */
export function getAttachmentUrl(api, attachmentId) {
  return api.get(`/attachments/${attachmentId}/url`);
}

/**
 * @param {ApiClient} api
 * @param {string} attachmentId
 * @returns {Promise<null>}
 */
export function deleteAttachment(api, attachmentId) {
  return api.delete(`/attachments/${attachmentId}`);
}
