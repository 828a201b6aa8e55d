import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, ScreenHeader } from '../../../components';
import { useApplication } from '../../applications/hooks/useApplication';
import { ApplicationSkeleton } from '../components/ApplicationSkeleton';
import { ReviewContent } from '../components/ReviewContent';

/** The optional `filters` parameter limits which application follows a decision. */
export function ReviewScreen({ route }) {
  const { t } = useTranslation();
  const { applicationId, filters = {} } = route.params;
  const query = useApplication(applicationId);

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
