import { useTranslation } from 'react-i18next';
import {
  FooterHint,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../../components';
import { ReceiptCard } from '../components/ReceiptCard';
import { SaveReceiptButton } from '../components/SaveReceiptButton';
import { ReceiptSkeleton } from '../components/TicketSkeletons';
import { useApplication } from '../hooks/useApplication';

export function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.applicationId);

  const footer = query.data && (
    <SaveReceiptButton
      application={query.data}
      label={t('applications.receipt.save')}
      offlineHint={t('applications.receipt.offline')}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('applications.receipt.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<ReceiptSkeleton />}>
        {application => (
          <>
            <ReceiptCard application={application} />
            <FooterHint>{t('applications.receipt.disclaimer')}</FooterHint>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
