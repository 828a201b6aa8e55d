import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { ReviewNextButton } from '../../queue/components/ReviewNextButton';
import { isInReview } from '../utils/isInReview';
import { ConflictNotice } from './ConflictNotice';
import { DecisionButtons } from './DecisionButtons';
import { NextStepAction } from './NextStepAction';

/** `review` is the result of useReview. An open sheet shows the conflict itself. */
export function ReviewFooter({ application, review }) {
  return (
    <>
      {review.hasConflict && !review.openAction && (
        <ConflictNotice application={application} />
      )}
      <FooterAction application={application} review={review} />
    </>
  );
}

function FooterAction({ application, review }) {
  const { t } = useTranslation();
  if (!isInReview(application)) {
    return review.wasInReview ? (
      <ReviewNextButton
        isBusy={review.run.isPending}
        onPress={review.run.leaseNext}
      />
    ) : (
      <NextStepAction application={application} />
    );
  }
  return review.hasConflict ? (
    <Button
      label={t('review.conflict.acceptNewVersion')}
      onPress={review.acceptNewVersion}
    />
  ) : (
    <DecisionButtons
      disabled={review.run.isSkipping}
      onSelect={review.openSheet}
    />
  );
}
