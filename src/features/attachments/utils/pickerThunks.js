import { selectUid } from '../../../store/slices/authSlice';
import {
  selectPickerSlot,
  setPickerSlot,
} from '../../../store/slices/uploadsSlice';
import { attachFile, refuseFile } from './uploadThunks';

/**
 * Runs `pickFile`, a method of the filePicker adapter, and attaches its result to `slot`.
 * Resolves when the picker closes, without waiting for the conversion.
 */
export const attachFromPicker =
  (slot, pickFile) => async (dispatch, getState) => {
    const uid = selectUid(getState());
    dispatch(setPickerSlot(slot));
    try {
      const pickedFile = await pickFile();
      // A forced sign-out can happen while the picker is open.
      const isSameUser = selectUid(getState()) === uid;
      if (pickedFile && isSameUser) dispatch(attachFile(slot, pickedFile));
      return { isCancelled: !pickedFile };
    } catch {
      dispatch(refuseFile(slot, 'file_unreadable'));
      return { isCancelled: false };
    } finally {
      dispatch(setPickerSlot(null));
    }
  };

/**
 * Android can end the process while a picker is open, which leaves `pickerSlot` in storage.
 * Attaches the photo picked meanwhile, if any, and returns that slot or null.
 */
export const recoverInterruptedPick =
  () =>
  (dispatch, getState, { adapters }) => {
    const slot = selectPickerSlot(getState());
    if (slot)
      dispatch(attachFromPicker(slot, adapters.filePicker.getPendingPhoto));
    return slot;
  };
