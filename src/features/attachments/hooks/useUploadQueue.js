import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { retryUpload } from '../../../store/slices/uploadActivitySlice';
import { selectUploads } from '../../../store/slices/uploadsSlice';
import { storeSlotAttachments } from '../utils/attachmentCache';
import { convertUpload } from '../utils/convertUpload';
import { sendUpload } from '../utils/sendUpload';
import {
  selectCurrentConversionId,
  selectCurrentUploadId,
  selectRetryTimes,
} from '../utils/uploadSelectors';

/** Converts and sends the signed-in resident's queued files for as long as it is mounted. */
export function useUploadQueue() {
  const dispatch = useDispatch();
  const store = useStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const currentConversionId = useSelector(selectCurrentConversionId);
  const currentUploadId = useSelector(selectCurrentUploadId);
  const retryTimes = useSelector(selectRetryTimes, shallowEqual);

  useEffect(() => {
    if (currentConversionId) dispatch(convertUpload(currentConversionId));
  }, [dispatch, currentConversionId]);

  // Cancelling or replacing the upload, going offline and signing out all abort the transfer.
  useEffect(() => {
    if (!isOnline || !currentUploadId) return undefined;
    const controller = new AbortController();
    dispatch(
      sendUpload({
        uploadId: currentUploadId,
        signal: controller.signal,
        onUploaded: attachment =>
          storeSlotAttachments(queryClient, attachment, [attachment]),
      }),
    );
    return () => controller.abort();
  }, [dispatch, queryClient, isOnline, currentUploadId]);

  useEffect(() => {
    const timers = Object.entries(retryTimes).map(([uploadId, retryAt]) =>
      setTimeout(() => dispatch(retryUpload(uploadId)), retryAt - Date.now()),
    );
    return () => timers.forEach(clearTimeout);
  }, [dispatch, retryTimes]);

  // Offline, every upload waits, so a reconnect resumes it without a backoff delay.
  useEffect(() => {
    if (isOnline) return;
    selectUploads(store.getState())
      .filter(upload => !upload.needsConversion)
      .forEach(({ id }) => dispatch(retryUpload(id)));
  }, [dispatch, store, isOnline]);
}
