import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { selectUid } from '../../../store/slices/authSlice';
import { getAttachmentUrl } from '../api/attachmentsApi';

const NO_LOAD = { loadKey: null, errorCount: 0 };

/**
 * Resolves the URI of a file: local while it is queued, otherwise a signed URL held only in memory.
 * The view reports to `onLoad` and `onError`, and remounts when `loadKey` changes.
 * @param {import('../utils/attachmentFiles').AttachmentFile} file
 */
export function useFileSource(file) {
  const [lastLoad, setLastLoad] = useState(NO_LOAD);
  const query = useFileUri(file, {
    refetchOnReconnect: lastLoad.errorCount > 0 ? 'always' : true,
  });
  const loadKey = query.dataUpdatedAt;
  const isSettled = lastLoad.loadKey === loadKey;

  // Image and PDF views report no HTTP status, so a first error is treated as an expired URL.
  function handleError() {
    if (lastLoad.errorCount === 0) query.refetch();
    setLastLoad({ loadKey, errorCount: lastLoad.errorCount + 1 });
  }

  function reloadFile() {
    setLastLoad(NO_LOAD);
    query.refetch();
  }

  return {
    status: getSourceStatus(query, isSettled && lastLoad.errorCount > 1),
    uri: query.data,
    loadKey,
    isLoaded: isSettled && lastLoad.errorCount === 0,
    onLoad: () => setLastLoad({ loadKey, errorCount: 0 }),
    onError: handleError,
    reloadFile,
  };
}

function useFileUri({ id, fileName }, queryOptions) {
  const { adapters, api } = useRuntime();
  const uid = useSelector(selectUid);

  async function resolveUri() {
    if (fileName) return adapters.fileStore.getFileUri(uid, fileName);
    const { url } = await getAttachmentUrl(api, id);
    return api.resolveUrl(url);
  }

  return useQuery({
    queryKey: ['attachmentUris', id],
    queryFn: resolveUri,
    networkMode: fileName ? 'always' : 'online',
    // Each request by staff is an entry in the resident's access log, so a URL is renewed only after it fails.
    staleTime: Infinity,
    gcTime: 0,
    ...queryOptions,
  });
}

function getSourceStatus(query, hasLoadFailed) {
  if (query.isPaused) return 'offline';
  if (query.isPending || query.isFetching) return 'loading';
  return query.isError || hasLoadFailed ? 'failed' : 'ready';
}
