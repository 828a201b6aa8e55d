import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { recoverInterruptedPick } from '../utils/pickerThunks';

/**
 * Mount once, where the resident's navigation starts. When the previous process ended with a
 * picker open, attaches the picked photo and calls `reopenApplication(applicationId)`.
 */
export function usePickerRecovery(reopenApplication) {
  const dispatch = useDispatch();
  const onInterrupted = useEffectEvent(reopenApplication);

  useEffect(() => {
    const slot = dispatch(recoverInterruptedPick());
    if (slot) onInterrupted(slot.applicationId);
  }, [dispatch]);
}
