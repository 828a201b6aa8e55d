import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { CameraFallback } from './CameraFallback';

export function CameraDenied({
  canAskAgain,
  onRequestPermission,
  onOpenGallery,
}) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const allowAction = {
    icon: 'camera-outline',
    label: t('attachments.camera.allow'),
    onPress: onRequestPermission,
  };
  const settingsAction = {
    icon: 'settings-outline',
    label: t('attachments.camera.openSettings'),
    onPress: openSettings,
  };
  return (
    <CameraFallback
      title={t('attachments.camera.deniedTitle')}
      message={t(
        canAskAgain
          ? 'attachments.camera.deniedMessage'
          : 'attachments.camera.blockedMessage',
      )}
      actions={canAskAgain ? [allowAction, settingsAction] : [settingsAction]}
      onOpenGallery={onOpenGallery}
    />
  );
}
