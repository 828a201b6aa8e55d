import { createSlice } from '@reduxjs/toolkit';
import { setSignedOut } from './authSlice';
import { dequeueUpload, getSlotKey } from './uploadsSlice';

/**
 * `retryAt` is set on a failure that is retried automatically.
 * @typedef {{ status: 'waiting' | 'preparing' | 'uploading' | 'failed', bytesSent: number, failureCount: number, errorCode?: string, retryAt?: number }} Transfer
 */

const INITIAL_TRANSFER = { status: 'waiting', bytesSent: 0, failureCount: 0 };
const INITIAL_SLOT_ACTIVITY = { isPreparing: false, refusalCode: null };
const initialState = { transfersByUploadId: {}, activityBySlotKey: {} };

const getTransfer = (state, uploadId) =>
  state.transfersByUploadId[uploadId] ?? INITIAL_TRANSFER;

/** The part of the upload queue that a restart resets. */
export const uploadActivitySlice = createSlice({
  name: 'uploadActivity',
  initialState,
  reducers: {
    updateTransfer(state, { payload: { uploadId, ...changes } }) {
      state.transfersByUploadId[uploadId] = {
        ...getTransfer(state, uploadId),
        ...changes,
      };
    },
    setSlotActivity(state, { payload: { slot, ...activity } }) {
      state.activityBySlotKey[getSlotKey(slot)] = {
        ...INITIAL_SLOT_ACTIVITY,
        slot,
        ...activity,
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dequeueUpload, (state, { payload: upload }) => {
        delete state.transfersByUploadId[upload.id];
      })
      .addCase(setSignedOut, () => initialState),
  selectors: {
    /** @returns {Transfer} */
    selectTransfer: getTransfer,
    selectSlotActivity: (state, slot) =>
      state.activityBySlotKey[getSlotKey(slot)] ?? INITIAL_SLOT_ACTIVITY,
    selectPreparingSlots: state =>
      Object.values(state.activityBySlotKey)
        .filter(activity => activity.isPreparing)
        .map(activity => activity.slot),
  },
});

export const { updateTransfer, setSlotActivity } = uploadActivitySlice.actions;
export const { selectTransfer, selectSlotActivity, selectPreparingSlots } =
  uploadActivitySlice.selectors;

export const retryUpload = uploadId =>
  updateTransfer({ uploadId, status: 'waiting', retryAt: null });
