import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { attachFromPicker } from '../utils/pickerThunks';

/** Each function opens a system picker for `slot` and resolves with `{ isCancelled }`. */
export function useFilePickers(slot) {
  const dispatch = useDispatch();
  const { filePicker } = useAdapters();
  const isPickerOpen = useRef(false);

  async function openPicker(pickFile) {
    // A second tap can arrive before the picker appears, and the document picker throws on it.
    if (isPickerOpen.current) return { isCancelled: true };
    isPickerOpen.current = true;
    const result = await dispatch(attachFromPicker(slot, pickFile));
    isPickerOpen.current = false;
    return result;
  }

  return {
    pickPhoto: () => openPicker(filePicker.pickPhoto),
    pickPdf: () => openPicker(filePicker.pickPdf),
  };
}
