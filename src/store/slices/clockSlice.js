import { createSlice } from '@reduxjs/toolkit';

// The Date header has a resolution of one second and arrives after network latency.
const OFFSET_TOLERANCE_MS = 2000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    setClockOffset: (_state, { payload: offsetMs }) => ({ offsetMs }),
  },
  selectors: {
    /** Milliseconds to add to `Date.now()` to get the server's time. */
    selectClockOffset: state => state.offsetMs,
  },
});

export const { setClockOffset } = clockSlice.actions;
export const { selectClockOffset } = clockSlice.selectors;

export const recordServerTime = serverTime => (dispatch, getState) => {
  const offsetMs = serverTime - Date.now();
  if (
    Math.abs(offsetMs - selectClockOffset(getState())) > OFFSET_TOLERANCE_MS
  ) {
    dispatch(setClockOffset(offsetMs));
  }
};
