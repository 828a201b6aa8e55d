import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FormField, showToast } from '../../../components';
import { formatRupiah } from '../../../utils/format';
import { playSuccessHaptic } from '../../../utils/haptics';
import { MAX_NOTE_LENGTH, requiredRules } from '../../../utils/validation';
import { useMarkRefunded } from '../hooks/useRefunds';

/** `onClose` receives the typed note, which the caller passes back as `initialNote`. */
export function MarkRefundedSheet({ refund, initialNote = '', onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { note: initialNote } });
  const closeSheet = () => onClose(form.getValues('note'));
  const mutation = useMarkRefunded(refund.payment.id, {
    onSuccess: () => {
      closeSheet();
      playSuccessHaptic();
      showToast(t('report.refunds.recorded'));
    },
  });

  return (
    <ConfirmSheet
      title={t('report.refunds.confirmTitle')}
      message={t('report.refunds.confirmMessage', {
        amount: formatRupiah(refund.payment.amount),
        applicantName:
          refund.applicantName || t('report.refunds.unnamedApplicant'),
      })}
      confirmLabel={t('report.refunds.confirm')}
      mutation={mutation}
      onConfirm={form.handleSubmit(values => mutation.mutate(values))}
      onClose={closeSheet}
    >
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t('report.refunds.note')}
        hint={t('report.refunds.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        rules={requiredRules}
      />
    </ConfirmSheet>
  );
}
