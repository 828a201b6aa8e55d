import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { subscribeToUpdates } from '../../../api/liveUpdates';
import { queryKeys } from '../../../api/queryKeys';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../runtime/RuntimeContext';
import {
  invalidateApplication,
  invalidateApplicationLists,
} from '../utils/applicationCache';

// Staff receive every change in the office, so a burst of updates shares one list refetch.
const LIST_REFETCH_DELAY_MS = 400;
// A connection that is ready this soon opened together with the first screen's own requests.
const STARTUP_PERIOD_MS = 3000;

/** Refetches applications as the server reports changes, while the app is online and in the foreground. */
export function useLiveUpdates() {
  const { adapters, api } = useRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [startTime] = useState(Date.now);

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    let listRefetchTimer = null;

    function refetchLists() {
      listRefetchTimer = null;
      invalidateApplicationLists(queryClient);
    }

    function refetchMissedChanges() {
      if (Date.now() - startTime < STARTUP_PERIOD_MS) return;
      queryClient.invalidateQueries({ queryKey: queryKeys.applicationDetails });
      invalidateApplicationLists(queryClient);
    }

    const unsubscribe = subscribeToUpdates({
      api,
      createWebSocket: adapters.createWebSocket,
      onReady: refetchMissedChanges,
      onUpdate: ({ applicationId }) => {
        invalidateApplication(queryClient, applicationId);
        listRefetchTimer ??= setTimeout(refetchLists, LIST_REFETCH_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(listRefetchTimer);
      unsubscribe();
    };
  }, [adapters, api, queryClient, isOnline, isForeground, startTime]);
}
