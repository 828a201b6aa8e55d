import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from './RuntimeContext';

/** Tells React Query about connectivity and foreground changes, which trigger its refetches. */
export function useDeviceEvents() {
  const { adapters, api } = useRuntime();

  useEffect(
    () =>
      adapters.network.subscribeToConnectivity(
        api.resolveUrl('/health'),
        isOnline => onlineManager.setOnline(isOnline),
      ),
    [adapters, api],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
