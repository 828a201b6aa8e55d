import { useTranslation } from 'react-i18next';
import { ChoiceChip, Field, Row } from '../../../components';
import { REASONS } from '../../catalog/utils/selectByReason';
import { toggleReason } from '../utils/reasons';

/** Chooses the reasons that a field or an attachment applies to. An empty `value` means every reason. */
export function ReasonsField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <Field label={t('admin.reasons.label')} {...fieldProps}>
      <Row wrap gap="sm" rowGap="none">
        <ChoiceChip
          role="checkbox"
          label={t('admin.reasons.all')}
          isSelected={value.length === 0}
          onPress={() => onChange([])}
        />
        {REASONS.map(reason => (
          <ChoiceChip
            key={reason}
            role="checkbox"
            label={t(`domain.reasons.${reason}`)}
            isSelected={value.includes(reason)}
            onPress={() => onChange(toggleReason(value, reason))}
          />
        ))}
      </Row>
    </Field>
  );
}
