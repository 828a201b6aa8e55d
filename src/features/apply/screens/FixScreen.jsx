import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../components';
import { CorrectionForm } from '../components/CorrectionForm';
import { CorrectionSkeleton } from '../components/CorrectionSkeleton';
import { useDraft } from '../hooks/useDraft';

export function FixScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const { draft, query } = useDraft(applicationId);
  const openDetail = () =>
    navigation.popTo('ApplicationDetail', { applicationId });

  function confirmResubmission() {
    showToast(t('apply.fix.resubmitted'));
    // If the resident has left during a slow request, popTo would replace their current screen.
    if (navigation.isFocused()) openDetail();
  }

  if (query.data?.allowedActions.includes('resubmit')) {
    return (
      <CorrectionForm application={draft} onResubmitted={confirmResubmission} />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('apply.fix.header')} />}>
      <QueryContent query={query} skeleton={<CorrectionSkeleton />}>
        {() => (
          <EmptyState
            icon="checkmark"
            tone="success"
            title={t('apply.fix.nothingTitle')}
            message={t('apply.fix.nothingMessage')}
            action={{
              label: t('applications.viewApplication'),
              onPress: openDetail,
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
