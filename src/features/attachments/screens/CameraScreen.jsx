import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaFrame } from '../../../components';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { CameraDenied } from '../components/CameraDenied';
import { CameraFallback } from '../components/CameraFallback';
import { PhotoReview } from '../components/PhotoReview';
import { Viewfinder } from '../components/Viewfinder';
import { useFilePickers } from '../hooks/useFilePickers';
import { usePhotoCapture } from '../hooks/usePhotoCapture';

export function CameraScreen({ navigation, route }) {
  const { slot, label, hint } = route.params;

  // A photo from cloud storage can arrive after the resident has closed this screen.
  function closeCamera() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <MediaFrame title={label}>
      <CameraContent slot={slot} hint={hint} onDone={closeCamera} />
    </MediaFrame>
  );
}

function CameraContent({ slot, hint, onDone }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useCameraPermission();
  const { pickPhoto } = useFilePickers(slot);
  const capture = usePhotoCapture(slot, onDone);
  const [hasMountFailed, setHasMountFailed] = useState(false);

  async function openGallery() {
    const { isCancelled } = await pickPhoto();
    if (!isCancelled) onDone();
  }

  if (!permission) return null;
  if (!permission.granted) {
    return (
      <CameraDenied
        canAskAgain={permission.canAskAgain}
        onRequestPermission={requestPermission}
        onOpenGallery={openGallery}
      />
    );
  }
  if (hasMountFailed) {
    const retryAction = {
      icon: 'refresh',
      label: t('common.retry'),
      onPress: () => setHasMountFailed(false),
    };
    return (
      <CameraFallback
        title={t('attachments.camera.unavailableTitle')}
        message={t('attachments.camera.unavailableMessage')}
        actions={[retryAction]}
        onOpenGallery={openGallery}
      />
    );
  }
  if (capture.photoUri) {
    return (
      <PhotoReview
        photoUri={capture.photoUri}
        onRetake={capture.discardPhoto}
        onAccept={capture.acceptPhoto}
      />
    );
  }
  return (
    <Viewfinder
      hint={hint}
      capture={capture}
      onOpenGallery={openGallery}
      onMountError={() => setHasMountFailed(true)}
    />
  );
}
