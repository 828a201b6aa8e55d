import { createSlice } from '@reduxjs/toolkit';

/** @typedef {{ applicationId: string, kind: string }} Slot */

/**
 * A file that the server has not confirmed. `attachmentId` is the attachment of its latest attempt.
 * With `needsConversion` it is an original photo, which has no `mime` and is never sent.
 * @typedef {Slot & { id: string, fileName: string, mime?: string, sizeBytes: number, attachmentId?: string, needsConversion?: boolean, conversionAttemptCount?: number }} Upload
 */

export function getSlotKey({ applicationId, kind }) {
  return `${applicationId}/${kind}`;
}

/** The part of the upload queue that survives a restart. `queue` holds at most one Upload per slot. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: { queue: [], pickerSlot: null },
  reducers: {
    enqueueUpload(state, { payload: upload }) {
      state.queue = state.queue.filter(
        queued => getSlotKey(queued) !== getSlotKey(upload),
      );
      state.queue.push(upload);
    },
    dequeueUpload(state, { payload: upload }) {
      state.queue = state.queue.filter(({ id }) => id !== upload.id);
    },
    recordAttachmentId(state, { payload: { uploadId, attachmentId } }) {
      const upload = state.queue.find(({ id }) => id === uploadId);
      if (upload) upload.attachmentId = attachmentId;
    },
    recordConversionAttempt(state, { payload: uploadId }) {
      const upload = state.queue.find(({ id }) => id === uploadId);
      if (upload) upload.conversionAttemptCount += 1;
    },
    setPickerSlot(state, { payload: slot }) {
      state.pickerSlot = slot;
    },
  },
  selectors: {
    selectUploads: state => state.queue,
    selectUnsentUploadCount: state => state.queue.length,
    selectUploadById: (state, uploadId) =>
      state.queue.find(({ id }) => id === uploadId),
    selectSlotUpload: (state, slot) =>
      state.queue.find(upload => getSlotKey(upload) === getSlotKey(slot)),
    /** The slot for which a system picker is open. */
    selectPickerSlot: state => state.pickerSlot,
  },
});

export const {
  enqueueUpload,
  dequeueUpload,
  recordAttachmentId,
  recordConversionAttempt,
  setPickerSlot,
} = uploadsSlice.actions;
export const {
  selectUploads,
  selectUnsentUploadCount,
  selectUploadById,
  selectSlotUpload,
  selectPickerSlot,
} = uploadsSlice.selectors;
