import {
  getApplicationKey,
  getApplicationListKey,
} from '../../../api/queryKeys';
import { invalidateApplication } from '../../applications/utils/applicationCache';
import { summarizeDraft } from './draftMerging';

/** Caches the server's copy, which the screens show once the local copy is removed. */
export function storeSyncedDraft(queryClient, application) {
  replaceQueryData(
    queryClient,
    getApplicationKey(application.id),
    () => application,
  );
  if (application.state === 'Draft') {
    replaceFirstPageRows(queryClient, rows => [
      summarizeDraft(application),
      ...rows.filter(row => row.id !== application.id),
    ]);
  }
}

/** Removes a draft from the cache. A screen that shows it refetches it and learns its new state. */
export function evictDraft(queryClient, applicationId) {
  replaceFirstPageRows(queryClient, rows =>
    rows.filter(row => row.id !== applicationId || row.state !== 'Draft'),
  );
  queryClient.removeQueries({
    queryKey: getApplicationKey(applicationId),
    type: 'inactive',
  });
  invalidateApplication(queryClient, applicationId);
}

function replaceFirstPageRows(queryClient, updateRows) {
  replaceQueryData(queryClient, getApplicationListKey(), list => {
    if (!list) return undefined;
    const [firstPage, ...laterPages] = list.pages;
    const items = updateRows(firstPage.items);
    return { ...list, pages: [{ ...firstPage, items }, ...laterPages] };
  });
}

// A fetch that started before the write would overwrite it with older data, so it is restarted.
function replaceQueryData(queryClient, queryKey, updateData) {
  queryClient.setQueryData(queryKey, updateData);
  queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
