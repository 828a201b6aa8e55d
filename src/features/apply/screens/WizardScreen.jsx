import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../../components';
import { screenOptions, Stack } from '../../../navigation/navigators';
import { FormSkeleton } from '../components/FormSkeleton';
import { useDraft } from '../hooks/useDraft';
import { useDraftSync } from '../hooks/useDraftSync';
import { WizardDraftContext } from '../hooks/useWizardDraft';
import { AttachmentsStepScreen } from './AttachmentsStepScreen';
import { FormStepScreen } from './FormStepScreen';
import { ReasonStepScreen } from './ReasonStepScreen';
import { SummaryStepScreen } from './SummaryStepScreen';

/** Loads a draft and supplies it to the four steps, which form their own stack. */
export function WizardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { applicationId, unsavedDraft } = route.params;
  const { draft, query, isDeleted } = useDraft(applicationId, unsavedDraft);
  const draftSync = useDraftSync();
  const isFocused = useIsFocused();
  const state = draft?.state ?? 'Draft';

  // Following the state also covers a lost response and a submission from another device.
  useEffect(() => {
    if (isFocused && state !== 'Draft') {
      navigation.replace('ApplicationDetail', {
        applicationId,
        isJustSubmitted: state === 'Submitted',
      });
    }
  }, [applicationId, isFocused, navigation, state]);

  // The resident may have removed the cause of a refusal on another screen.
  useEffect(() => {
    if (isFocused) draftSync.scheduleSync();
  }, [draftSync, isFocused]);

  const header = <ScreenHeader title={t('apply.wizard.header')} />;
  if (isDeleted) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('apply.wizard.deletedTitle')}
          message={t('apply.wizard.deletedMessage')}
          action={{
            label: t('apply.wizard.chooseDocument'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Apply' }),
          }}
        />
      </Screen>
    );
  }
  if (!draft) {
    return (
      <Screen header={header}>
        <QueryContent query={query} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <WizardDraftContext value={draft}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Reason" component={ReasonStepScreen} />
        <Stack.Screen name="Form" component={FormStepScreen} />
        <Stack.Screen name="Attachments" component={AttachmentsStepScreen} />
        <Stack.Screen name="Summary" component={SummaryStepScreen} />
      </Stack.Navigator>
    </WizardDraftContext>
  );
}
