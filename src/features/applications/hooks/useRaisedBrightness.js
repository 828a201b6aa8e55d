import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useAdapters } from '../../../runtime/RuntimeContext';

/** Keeps the screen at full brightness while it is visible. On iOS the level would outlast the app. */
export function useRaisedBrightness() {
  const { raiseBrightness } = useAdapters();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(
    () => (isFocused && isForeground ? raiseBrightness() : undefined),
    [isFocused, isForeground, raiseBrightness],
  );
}
