import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { attachFromPicker } from '../utils/pickerThunks';

/** Each function opens a system picker for `slot` and resolves with `{ isCancelled }`. */
export function useFilePickers(slot) {
  const dispatch = useDispatch();
  const { filePicker } = useAdapters();
  return {
    pickPhoto: () => dispatch(attachFromPicker(slot, filePicker.pickPhoto)),
    pickPdf: () => dispatch(attachFromPicker(slot, filePicker.pickPdf)),
  };
}
