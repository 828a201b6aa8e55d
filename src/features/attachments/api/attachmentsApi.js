import { ApiError } from '../../../api/ApiError';

/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

// An interrupted body (400, 408), an expired URL (403), or an attachment that a delayed request
// voided (404) or completed (409). If the application itself is at fault, createAttachment says so.
const RETRYABLE_UPLOAD_STATUSES = [400, 403, 404, 408, 409];

class RetryableUploadError extends ApiError {
  get isTransient() {
    return true;
  }
}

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
  if (status === 200) return JSON.parse(body);
  const response = { status, data: parseProblem(body) };
  throw RETRYABLE_UPLOAD_STATUSES.includes(status)
    ? new RetryableUploadError(response)
    : new ApiError(response);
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
