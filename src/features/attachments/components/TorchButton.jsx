import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';

export function TorchButton({ isTorchOn, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      isOnDark
      icon={isTorchOn ? 'flash' : 'flash-off-outline'}
      label={t(`attachments.camera.${isTorchOn ? 'torchOff' : 'torchOn'}`)}
      onPress={onPress}
    />
  );
}
