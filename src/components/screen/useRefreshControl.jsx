import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme';

/** The indicator follows the user's pull only, not background refetches. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
    />
  );
}
