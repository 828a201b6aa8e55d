import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, ScreenHeader } from '../../../components';
import { useApplication } from '../../applications/hooks/useApplication';
import { ApplicationSkeleton } from '../components/ApplicationSkeleton';
import { ReviewContent } from '../components/ReviewContent';

const LEASED_APPLICATION_STALE_TIME_MS = 5000;

/**
 * The optional `filters` parameter limits which application follows a decision.
 * `leasedApplication` is the response of Review next, which saves fetching it again.
 */
export function ReviewScreen({ route }) {
  const { t } = useTranslation();
  const { applicationId, leasedApplication, filters = {} } = route.params;
  const query = useApplication(
    applicationId,
    leasedApplication && {
      initialData: leasedApplication,
      staleTime: LEASED_APPLICATION_STALE_TIME_MS,
    },
  );

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title={t('review.title')} />}>
        <QueryContent
          query={query}
          skeleton={<ApplicationSkeleton hasAttachments />}
        />
      </Screen>
    );
  }
  return (
    <ReviewContent
      key={applicationId}
      application={query.data}
      filters={filters}
      onRefresh={query.refetch}
    />
  );
}
