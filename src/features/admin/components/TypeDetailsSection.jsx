import { useTranslation } from 'react-i18next';
import {
  DocumentIllustration,
  FormField,
  Notice,
  SectionLabel,
} from '../../../components';
import { FeeField } from '../../catalog/components/FeeField';
import { useOffice } from '../../catalog/hooks/useOffice';
import { getFeeRules } from '../../catalog/utils/feeRules';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { serviceDaysRules } from '../utils/typeRules';
import { ChoiceField } from './ChoiceField';
import { LocalizedTextFields } from './LocalizedTextFields';
import { TypeAvailability } from './TypeAvailability';

const DOCUMENT_CODES = ['OTHER', 'KTP', 'KK', 'KIA'];

export function TypeDetailsSection() {
  const { t } = useTranslation();
  const { documentType, form } = useTypeEditor();
  const office = useOffice().data;
  const hasNoGateway = office?.paymentsEnabled === false;

  return (
    <>
      <LocalizedTextFields
        form={form}
        name="name"
        label={t('admin.details.name')}
      />
      {!documentType.id && (
        <FormField
          component={ChoiceField}
          control={form.control}
          name="code"
          label={t('admin.details.code')}
          hint={t('admin.details.codeHint')}
          options={DOCUMENT_CODES.map(value => ({
            value,
            graphic: <DocumentIllustration code={value} width={40} />,
            label: t(`admin.details.codes.${value}`),
          }))}
        />
      )}

      <SectionLabel>{t('admin.details.service')}</SectionLabel>
      <FormField
        control={form.control}
        name="serviceDays"
        label={t('admin.details.serviceDays')}
        hint={t('admin.details.serviceDaysHint')}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={2}
        rules={serviceDaysRules}
      />
      <FormField
        component={FeeField}
        control={form.control}
        name="fee"
        label={t('admin.details.fee')}
        hint={hasNoGateway ? t('admin.details.noGateway') : undefined}
        rules={getFeeRules(office)}
      />
      <Notice
        tone="warning"
        icon="warning-outline"
        title={t('admin.details.feeLawTitle')}
        message={t('admin.details.feeLaw')}
      />

      <SectionLabel>{t('admin.details.forResidents')}</SectionLabel>
      <LocalizedTextFields
        isOptional
        multiline
        form={form}
        name="instructions"
        label={t('admin.details.instructions')}
      />

      {/* The key closes the confirmation when another administrator has made the same change. */}
      {documentType.id && (
        <TypeAvailability
          key={documentType.active}
          documentType={documentType}
        />
      )}
    </>
  );
}
