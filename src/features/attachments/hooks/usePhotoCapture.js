import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { attachFile } from '../utils/uploadThunks';

/** Takes a photo, holds it for review, and deletes it unless `acceptPhoto` attaches it to `slot`. */
export function usePhotoCapture(slot, onAccepted) {
  const { fileStore } = useAdapters();
  const dispatch = useDispatch();
  const isAccepted = useRef(false);
  const capture = useMutation({
    mutationFn: cameraView => cameraView.takePictureAsync(),
  });
  const photoUri = capture.data?.uri;

  useEffect(
    () => () => {
      if (photoUri && !isAccepted.current)
        fileStore.deleteTemporaryFile(photoUri);
    },
    [fileStore, photoUri],
  );

  function acceptPhoto() {
    // The button still receives taps while the screen animates away.
    if (isAccepted.current) return;
    isAccepted.current = true;
    dispatch(attachFile(slot, { uri: photoUri, isPhoto: true }));
    onAccepted();
  }

  return {
    photoUri,
    isCapturing: capture.isPending,
    hasCaptureFailed: capture.isError,
    takePhoto: capture.mutate,
    discardPhoto: capture.reset,
    acceptPhoto,
  };
}
