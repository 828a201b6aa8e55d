import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components';

export function ReviewNextButton({ isBusy, onPress }) {
  const { t } = useTranslation();
  return (
    <OnlineButton
      label={t('queue.reviewNext')}
      trailingIcon="arrow-forward"
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
