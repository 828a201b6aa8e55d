import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { selectUid } from '../../../store/slices/authSlice';
import { getAttachmentUrl } from '../api/attachmentsApi';

/**
 * Resolves the URI of a file: local while it is queued, otherwise a signed URL held only in memory.
 * The view reports to `onLoad` and `onError`, and remounts when `loadKey` changes.
 * @param {import('../utils/attachmentFiles').AttachmentFile} file
 */
export function useFileSource(file) {
  const query = useFileUri(file);
  const [errorCount, setErrorCount] = useState(0);
  const [loadedKey, setLoadedKey] = useState(null);
  const loadKey = query.dataUpdatedAt;

  function handleLoad() {
    setErrorCount(0);
    setLoadedKey(loadKey);
  }

  // Image and PDF views report no HTTP status, so a first error is treated as an expired URL.
  function handleError() {
    if (errorCount === 0) query.refetch();
    setErrorCount(errorCount + 1);
  }

  function reloadFile() {
    setErrorCount(0);
    query.refetch();
  }

  return {
    status: getSourceStatus(query, errorCount),
    uri: query.data,
    loadKey,
    isLoaded: loadedKey === loadKey,
    onLoad: handleLoad,
    onError: handleError,
    reloadFile,
  };
}

function useFileUri({ id, fileName }) {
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
    // Each request by staff is an entry in the resident's access log, so none is made in the background.
    staleTime: Infinity,
    gcTime: 0,
  });
}

function getSourceStatus(query, errorCount) {
  if (query.isPaused) return 'offline';
  if (query.isPending || query.isFetching) return 'loading';
  return query.isError || errorCount > 1 ? 'failed' : 'ready';
}
