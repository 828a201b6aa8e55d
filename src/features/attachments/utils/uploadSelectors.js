import { selectIsDraftLocalOnly } from '../../../store/slices/draftsSlice';
import {
  selectPreparingSlots,
  selectTransfer,
} from '../../../store/slices/uploadActivitySlice';
import { selectUploads } from '../../../store/slices/uploadsSlice';

/** Uploads run one at a time, so on a weak signal each finishes as early as it can. */
export function selectCurrentUploadId(state) {
  const sendableUploads = selectUploads(state).filter(
    upload =>
      !upload.needsConversion &&
      !selectIsDraftLocalOnly(state, upload.applicationId),
  );
  return findCurrentId(state, sendableUploads, 'uploading');
}

/** Conversions run one at a time, because each holds a decoded photo in memory. */
export function selectCurrentConversionId(state) {
  const originals = selectUploads(state).filter(
    upload => upload.needsConversion,
  );
  return findCurrentId(state, originals, 'preparing');
}

function findCurrentId(state, uploads, activeStatus) {
  const findByStatus = status =>
    uploads.find(upload => selectTransfer(state, upload.id).status === status);
  return (findByStatus(activeStatus) ?? findByStatus('waiting'))?.id;
}

/** Returns `{ [uploadId]: retryAt }` for the failed uploads that retry automatically. */
export function selectRetryTimes(state) {
  return Object.fromEntries(
    selectUploads(state)
      .map(({ id }) => [id, selectTransfer(state, id).retryAt])
      .filter(([, retryAt]) => retryAt),
  );
}

/** Returns `{ [kind]: status }` for the slots whose file the server has not confirmed. */
export function selectUnsentStatuses(state, applicationId) {
  const isInApplication = slot => slot.applicationId === applicationId;
  return Object.fromEntries([
    ...selectUploads(state)
      .filter(isInApplication)
      .map(upload => [upload.kind, selectUploadStatus(state, upload)]),
    ...selectPreparingSlots(state)
      .filter(isInApplication)
      .map(({ kind }) => [kind, 'preparing']),
  ]);
}

function selectUploadStatus(state, { id, needsConversion }) {
  const { status } = selectTransfer(state, id);
  return needsConversion && status === 'waiting' ? 'preparing' : status;
}
