import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceChip,
  EmptyListCard,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { DocumentFields } from '../../apply/components/DocumentFields';
import { DocumentTypeCard } from '../../apply/components/DocumentTypeCard';
import { REASONS, selectByReason } from '../../catalog/utils/selectByReason';
import { PreviewAttachments } from '../components/PreviewAttachments';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { buildPreviewField } from '../utils/definitionValues';
import { buildTypeInput } from '../utils/typeValues';

/** Shows the unsaved type through the components of the resident's form. */
export function TypePreviewScreen() {
  const { t } = useTranslation();
  const { form, lists } = useTypeEditor();
  const [reason, setReason] = useState('new');
  const previewForm = useForm({ mode: 'onTouched' });
  const documentType = buildTypeInput(form.getValues());
  const instructions = localizeText(documentType.instructions);
  const fields = selectByReason(lists.formFields.fields, reason);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('admin.preview.title')}
          subtitle={t('admin.preview.subtitle')}
        />
      }
    >
      {documentType.name.id !== '' && (
        <DocumentTypeCard documentType={documentType} />
      )}
      {instructions && <Notice message={instructions} />}
      <SectionLabel>{t('admin.preview.reason')}</SectionLabel>
      <Row wrap gap="sm" rowGap="none">
        {REASONS.map(value => (
          <ChoiceChip
            key={value}
            label={t(`domain.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </Row>
      <SectionLabel>{t('admin.editor.sections.form')}</SectionLabel>
      {fields.length > 0 ? (
        <DocumentFields
          form={previewForm}
          fields={fields.map(buildPreviewField)}
        />
      ) : (
        <EmptyListCard
          icon="create-outline"
          message={t('admin.preview.noFields')}
        />
      )}
      <SectionLabel>{t('admin.editor.sections.attachments')}</SectionLabel>
      <PreviewAttachments reason={reason} />
    </Screen>
  );
}
