import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components';

/** `reviewNext` is the result of useReviewNext. */
export function ReviewNextButton({ reviewNext }) {
  const { t } = useTranslation();
  return (
    <OnlineButton
      label={t('queue.reviewNext')}
      trailingIcon="arrow-forward"
      isBusy={reviewNext.isPending}
      onPress={reviewNext.leaseNext}
    />
  );
}
