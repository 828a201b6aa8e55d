import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Notice } from '../../../components';
import { DefinitionEditorFrame } from '../components/DefinitionEditorFrame';
import { FieldRuleInputs } from '../components/FieldRuleInputs';
import { LocalizedTextFields } from '../components/LocalizedTextFields';
import { OptionsEditor } from '../components/OptionsEditor';
import { useDefinitionForm } from '../hooks/useDefinitionForm';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { buildFieldDef, getFieldValues } from '../utils/definitionValues';
import { describeReasons } from '../utils/reasons';

export function FieldEditorScreen({ route }) {
  const { t } = useTranslation();
  const { index } = route.params;
  const { formFields } = useTypeEditor().lists;
  const form = useDefinitionForm(route.params, getFieldValues);
  const [type, reasons, isProtected] = useWatch({
    control: form.control,
    name: ['type', 'reasons', 'protected'],
  });
  const isNew = index === undefined;

  function applyValues(values) {
    if (isNew) formFields.append(buildFieldDef(values));
    else formFields.update(index, buildFieldDef(values));
  }

  return (
    <DefinitionEditorFrame
      kind="field"
      form={form}
      isNew={isNew}
      isProtected={isProtected}
      onApply={applyValues}
      onRemove={() => formFields.remove(index)}
    >
      {isProtected && (
        <Notice
          icon="lock-closed-outline"
          title={t('admin.field.protectedTitle')}
          message={t('admin.field.protectedMessage')}
        />
      )}
      <LocalizedTextFields
        form={form}
        name="label"
        label={t('admin.editor.label')}
      />
      {isProtected ? (
        <Card>
          <DetailRow
            label={t('admin.field.type')}
            value={t(`admin.field.types.${type}`)}
          />
          <DetailRow
            label={t('admin.reasons.label')}
            value={describeReasons(reasons)}
          />
        </Card>
      ) : (
        <FieldRuleInputs control={form.control} type={type} />
      )}
      {type === 'select' && <OptionsEditor form={form} />}
    </DefinitionEditorFrame>
  );
}
