import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getDayPeriod } from '../utils/getDayPeriod';

/** Home stays mounted for days, so the period is read again when the app returns to the foreground. */
export function useDayPeriod() {
  return useSyncExternalStore(focusManager.subscribe, () =>
    getDayPeriod(new Date().getHours()),
  );
}
