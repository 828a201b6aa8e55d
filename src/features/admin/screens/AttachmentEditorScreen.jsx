import { useTranslation } from 'react-i18next';
import { Checkbox, FormField } from '../../../components';
import { DefinitionEditorFrame } from '../components/DefinitionEditorFrame';
import { LocalizedTextFields } from '../components/LocalizedTextFields';
import { ReasonsField } from '../components/ReasonsField';
import { useDefinitionForm } from '../hooks/useDefinitionForm';
import { useTypeEditor } from '../hooks/useTypeEditor';
import {
  buildAttachmentDef,
  getAttachmentValues,
} from '../utils/definitionValues';

export function AttachmentEditorScreen({ route }) {
  const { t } = useTranslation();
  const { listName, index } = route.params;
  const { lists } = useTypeEditor();
  const form = useDefinitionForm(route.params, attachment =>
    getAttachmentValues(listName === 'requiredAttachments', attachment),
  );
  const isNew = index === undefined;

  function applyValues(values) {
    const attachment = buildAttachmentDef(values);
    const targetListName = values.required
      ? 'requiredAttachments'
      : 'optionalAttachments';
    if (isNew) {
      lists[targetListName].append(attachment);
    } else if (targetListName === listName) {
      lists[listName].update(index, attachment);
    } else {
      lists[listName].remove(index);
      lists[targetListName].append(attachment);
    }
  }

  return (
    <DefinitionEditorFrame
      kind="attachment"
      form={form}
      isNew={isNew}
      onApply={applyValues}
      onRemove={() => lists[listName].remove(index)}
    >
      <LocalizedTextFields
        form={form}
        name="label"
        label={t('admin.editor.label')}
      />
      <FormField
        component={ReasonsField}
        control={form.control}
        name="reasons"
      />
      <FormField
        component={Checkbox}
        control={form.control}
        name="required"
        label={t('admin.editor.required')}
        description={t('admin.editor.requiredHint')}
      />
      <LocalizedTextFields
        isOptional
        multiline
        form={form}
        name="hint"
        label={t('admin.attachment.hint')}
        hint={t('admin.attachment.hintExample')}
      />
    </DefinitionEditorFrame>
  );
}
