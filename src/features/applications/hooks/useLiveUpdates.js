import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToUpdates } from '../../../api/liveUpdates';
import { queryKeys } from '../../../api/queryKeys';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../runtime/RuntimeContext';
import {
  invalidateApplicationLists,
  invalidateUpdatedApplication,
} from '../utils/applicationCache';

// Staff receive every change in the office, so a burst of updates shares one list refetch.
const LIST_REFETCH_DELAY_MS = 400;

/**
 * Refetches applications as the server reports changes, while the app is online and in the foreground.
 * The cache must already hold every change before `changeCursor`.
 */
export function useLiveUpdates({ isEnabled, changeCursor }) {
  const { adapters, api } = useRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isEnabled || !isOnline || !isForeground) return undefined;
    let listRefetchTimer = null;

    function refetchLists() {
      listRefetchTimer = null;
      invalidateApplicationLists(queryClient);
    }

    function refetchMissedChanges() {
      queryClient.invalidateQueries({ queryKey: queryKeys.applicationDetails });
      invalidateApplicationLists(queryClient);
    }

    const unsubscribe = subscribeToUpdates({
      api,
      createWebSocket: adapters.createWebSocket,
      changeCursor,
      onUpdatesMissed: refetchMissedChanges,
      onUpdate: update => {
        invalidateUpdatedApplication(queryClient, update);
        listRefetchTimer ??= setTimeout(refetchLists, LIST_REFETCH_DELAY_MS);
      },
      // The profile holds the role.
      onUnauthorized: () =>
        queryClient.invalidateQueries({ queryKey: queryKeys.profile }),
    });
    return () => {
      clearTimeout(listRefetchTimer);
      unsubscribe();
    };
  }, [
    adapters,
    api,
    queryClient,
    changeCursor,
    isEnabled,
    isOnline,
    isForeground,
  ]);
}
