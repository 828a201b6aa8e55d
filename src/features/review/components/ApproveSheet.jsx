import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components';
import { formatRupiah } from '../../../utils/format';
import { MAX_NOTE_LENGTH } from '../../../utils/validation';
import { FeeField } from '../../catalog/components/FeeField';
import { useOffice } from '../../catalog/hooks/useOffice';
import { getFeeRules } from '../../catalog/utils/feeRules';
import { DecisionSheet } from './DecisionSheet';
import { DecisionSummary } from './DecisionSummary';

export function ApproveSheet(sheetProps) {
  const { t } = useTranslation();
  const { application, decision } = sheetProps;
  const { control } = decision.form;
  const office = useOffice().data;
  const fee = useWatch({ control, name: 'fee' });
  const standardFee = application.documentType.fee;

  const noteRules = {
    validate: (note, values) =>
      values.fee <= standardFee ||
      note.trim() !== '' ||
      t('review.approve.noteRequired'),
  };
  const confirmLabel = fee
    ? t('review.approve.confirm', { fee: formatRupiah(fee) })
    : t('review.approve.confirmFree');

  return (
    <DecisionSheet
      {...sheetProps}
      title={t('review.approve.title')}
      confirmButton={{ icon: 'checkmark', label: confirmLabel }}
    >
      <DecisionSummary application={application} />
      <FormField
        component={FeeField}
        control={control}
        name="fee"
        rules={{ ...getFeeRules(office), deps: ['note'] }}
        label={t('review.approve.fee')}
        hint={
          standardFee === 0
            ? t('review.approve.standardFree')
            : t('review.approve.standardFee', {
                fee: formatRupiah(standardFee),
              })
        }
      />
      <FormField
        multiline
        control={control}
        name="note"
        rules={noteRules}
        maxLength={MAX_NOTE_LENGTH}
        label={t('review.note')}
        labelNote={
          fee > standardFee
            ? t('review.approve.higherFee')
            : t('common.optional')
        }
      />
    </DecisionSheet>
  );
}
