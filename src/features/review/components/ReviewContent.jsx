import { useTranslation } from 'react-i18next';
import { DiscardGuard, Notice, Screen } from '../../../components';
import { useColleagueLease } from '../../queue/hooks/useColleagueLease';
import { useReview } from '../hooks/useReview';
import { useReviewLease } from '../hooks/useReviewLease';
import { isInReview } from '../utils/isInReview';
import { ApplicationHeader } from './ApplicationHeader';
import { ApplicationSections } from './ApplicationSections';
import { ApproveSheet } from './ApproveSheet';
import { RejectSheet } from './RejectSheet';
import { ReturnSheet } from './ReturnSheet';
import { ReviewFooter } from './ReviewFooter';
import { SkipButton } from './SkipButton';
import { UnsentNotes } from './UnsentNotes';

const sheetsByAction = {
  approve: ApproveSheet,
  return: ReturnSheet,
  reject: RejectSheet,
};

/** Holds the state of one review, so it must remount for another application. */
export function ReviewContent({ application, onRefresh }) {
  const { t } = useTranslation();
  const review = useReview(application);
  const colleagueLease = useColleagueLease(application);
  useReviewLease(application, { isSkipping: review.run.isSkipping });
  const OpenSheet = sheetsByAction[review.openAction];
  const skipButton = review.run.canSkip && isInReview(application) && (
    <SkipButton review={review} />
  );

  return (
    <>
      <Screen
        header={
          <ApplicationHeader application={application} trailing={skipButton} />
        }
        footer={<ReviewFooter application={application} review={review} />}
        onRefresh={onRefresh}
      >
        {colleagueLease && (
          <Notice
            icon="eye-outline"
            title={t('review.lease.title', {
              name: colleagueLease.officerName,
            })}
            message={t('review.lease.message')}
          />
        )}
        {review.hasConflict && <UnsentNotes decisions={review.decisions} />}
        <ApplicationSections application={application} />
      </Screen>
      {OpenSheet && (
        <OpenSheet
          application={application}
          decision={review.decisions[review.openAction]}
          hasConflict={review.hasConflict}
          onClose={review.closeSheet}
        />
      )}
      <DiscardGuard
        hasChanges={review.hasUnsentInput}
        isSaved={review.isFinished}
      />
    </>
  );
}
