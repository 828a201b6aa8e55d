import { useTranslation } from 'react-i18next';
import { FormField, Notice } from '../../../components';
import { requiredRules } from '../../../utils/validation';
import { DecisionSheet } from './DecisionSheet';
import { DecisionSummary } from './DecisionSummary';
import { NoteField } from './NoteField';

export function RejectSheet(sheetProps) {
  const { t } = useTranslation();
  const { application, decision } = sheetProps;
  return (
    <DecisionSheet
      {...sheetProps}
      title={t('review.reject.title')}
      confirmButton={{ variant: 'danger', label: t('review.reject.confirm') }}
    >
      <DecisionSummary application={application} />
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t('review.reject.warningTitle')}
        message={t('review.reject.warningMessage')}
      />
      <FormField
        component={NoteField}
        action="reject"
        control={decision.form.control}
        name="rejectReason"
        rules={requiredRules}
        label={t('review.reject.reason')}
      />
    </DecisionSheet>
  );
}
