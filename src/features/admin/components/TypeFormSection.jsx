import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { joinWithDots } from '../../../utils/format';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { iconsByFieldType } from '../utils/fieldTypes';
import { describeReasons } from '../utils/reasons';
import { MAX_FIELD_COUNT } from '../utils/typeRules';
import { AddButton } from './AddButton';
import { DefinitionList } from './DefinitionList';

export function TypeFormSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentType, lists } = useTypeEditor();
  const openEditor = index =>
    navigation.navigate('FieldEditor', { listName: 'formFields', index });

  const getRowProps = (field, index) => ({
    icon: field.protected
      ? 'lock-closed-outline'
      : iconsByFieldType[field.type],
    tone: field.protected ? 'neutral' : 'info',
    subtitle: joinWithDots(
      t(`admin.field.types.${field.type}`),
      field.protected && t('admin.field.protected'),
      !field.required && t('common.optional'),
      field.reasons.length > 0 && describeReasons(field.reasons),
    ),
    onPress: () => openEditor(index),
  });

  return (
    <>
      <DefinitionList
        listName="formFields"
        emptyIcon="create-outline"
        getRowProps={getRowProps}
      />
      <AddButton
        label={t('admin.field.add')}
        itemCount={lists.formFields.fields.length}
        limit={MAX_FIELD_COUNT}
        onPress={() => openEditor()}
      />
      {!documentType.id && (
        <Notice
          icon="lock-closed-outline"
          message={t('admin.field.addedOnSave')}
        />
      )}
    </>
  );
}
