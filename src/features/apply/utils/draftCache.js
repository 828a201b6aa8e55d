import { getApplicationKey, queryKeys } from '../../../api/queryKeys';
import { invalidateApplication } from '../../applications/utils/applicationCache';
import { summarizeDraft } from './draftMerging';

export const unfinishedApplicationsKey = [
  ...queryKeys.applicationLists,
  'unfinished',
];

/** Caches the server's copy, which the screens show once the local copy is removed. */
export function storeSyncedDraft(queryClient, application) {
  replaceQueryData(
    queryClient,
    getApplicationKey(application.id),
    () => application,
  );
  if (application.state === 'Draft') {
    replaceQueryData(queryClient, unfinishedApplicationsKey, (rows = []) => [
      summarizeDraft(application),
      ...rows.filter(row => row.id !== application.id),
    ]);
  }
}

/** Removes a draft from the cache. A screen that shows it refetches it and learns its new state. */
export function evictDraft(queryClient, applicationId) {
  replaceQueryData(queryClient, unfinishedApplicationsKey, rows =>
    rows?.filter(row => row.id !== applicationId || row.state !== 'Draft'),
  );
  queryClient.removeQueries({
    queryKey: getApplicationKey(applicationId),
    type: 'inactive',
  });
  invalidateApplication(queryClient, applicationId);
}

// A fetch that started before the write would overwrite it with older data, so it is restarted.
function replaceQueryData(queryClient, queryKey, updateData) {
  queryClient.setQueryData(queryKey, updateData);
  queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
