import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  Screen,
  SectionLabel,
  showToast,
  SubmitButton,
} from '../../../components';
import { applyFieldErrors } from '../../../utils/errors';
import { playSuccessHaptic } from '../../../utils/haptics';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';
import { ApplicationHeader } from '../../review/components/ApplicationHeader';
import { DocumentSection } from './DocumentSection';
import { RecipientSection } from './RecipientSection';
import { TrackingFields } from './TrackingFields';

/** @param {{ action: 'dispatch' | 'tracking' }} props `tracking` corrects a dispatch. */
export function TrackingForm({ application, action, onDone }) {
  const { t } = useTranslation();
  const { courier = '', trackingNo = '' } = application;
  const form = useForm({ defaultValues: { courier, trackingNo } });
  const mutation = useApplicationAction(application.id, action, {
    onSuccess: () => {
      playSuccessHaptic();
      showToast(t(`production.${action}.done`));
      onDone();
    },
  });

  const submitForm = form.handleSubmit(values =>
    mutation.mutate(
      { courier: values.courier.trim(), trackingNo: values.trackingNo.trim() },
      { onError: error => applyFieldErrors(form, error) },
    ),
  );

  const isCorrection = action === 'tracking';
  const cancelAction = { label: t('common.cancel'), onPress: onDone };
  const footer = (
    <SubmitButton
      error={mutation.error}
      label={t(`production.${action}.action`)}
      isBusy={mutation.isPending}
      onPress={submitForm}
    />
  );
  return (
    <Screen
      header={<ApplicationHeader application={application} />}
      footer={footer}
    >
      {!isCorrection && <RecipientSection application={application} />}
      <SectionLabel action={isCorrection ? cancelAction : undefined}>
        {t('production.tracking.title')}
      </SectionLabel>
      <TrackingFields form={form} />
      {isCorrection && <RecipientSection application={application} />}
      <DocumentSection application={application} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
