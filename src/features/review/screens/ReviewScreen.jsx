import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, ScreenHeader } from '../../../components';
import { ApplicationSkeleton } from '../components/ApplicationSkeleton';
import { OnlySkippedState } from '../components/OnlySkippedState';
import { ReviewContent } from '../components/ReviewContent';
import { useLeasedApplication } from '../hooks/useLeasedApplication';

/**
 * The optional `filters` parameter limits which application follows a decision, and `leasedApplication`
 * is the response of Review next. useReviewRun sets `skippedIds` and `hasOnlySkippedLeft`.
 */
export function ReviewScreen({ route }) {
  const { applicationId, leasedApplication, hasOnlySkippedLeft } = route.params;
  if (hasOnlySkippedLeft) return <OnlySkippedState />;
  return (
    <ApplicationReview
      key={applicationId}
      applicationId={applicationId}
      leasedApplication={leasedApplication}
    />
  );
}

function ApplicationReview({ applicationId, leasedApplication }) {
  const { t } = useTranslation();
  const query = useLeasedApplication(applicationId, leasedApplication);

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title={t('review.title')} />}>
        <QueryContent query={query} skeleton={<ApplicationSkeleton />} />
      </Screen>
    );
  }
  return <ReviewContent application={query.data} onRefresh={query.refetch} />;
}
