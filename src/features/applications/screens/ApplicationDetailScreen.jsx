import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, ScreenHeader } from '../../../components';
import { localizeText } from '../../../i18n';
import { DetailContent } from '../components/DetailContent';
import { DetailFooter } from '../components/DetailFooter';
import { DetailSkeleton } from '../components/DetailSkeleton';
import { useApplication } from '../hooks/useApplication';

export function ApplicationDetailScreen({ route }) {
  const { applicationId, isJustSubmitted } = route.params;
  const { t } = useTranslation();
  const query = useApplication(applicationId);
  const application = query.data;

  const header = (
    <ScreenHeader
      title={
        localizeText(application?.documentType.name) ??
        t('applications.detail.title')
      }
      subtitle={application?.reference}
    />
  );
  return (
    <Screen
      // A new state scrolls back to the hero, which explains it.
      key={application?.state}
      header={header}
      footer={application && <DetailFooter application={application} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <DetailContent
            application={application}
            isJustSubmitted={isJustSubmitted}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
