import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { attachFile } from '../utils/uploadThunks';

/** Takes a photo, holds it for review, and deletes it unless `acceptPhoto` attaches it to `slot`. */
export function usePhotoCapture(slot, onAccepted) {
  const { fileStore } = useAdapters();
  const dispatch = useDispatch();
  const isAccepted = useRef(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isFacingBack, setIsFacingBack] = useState(true);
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
    isTorchOn,
    isFacingBack,
    isCapturing: capture.isPending,
    hasCaptureFailed: capture.isError,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    switchCamera: () => setIsFacingBack(!isFacingBack),
    takePhoto: capture.mutate,
    discardPhoto: capture.reset,
    acceptPhoto,
  };
}
