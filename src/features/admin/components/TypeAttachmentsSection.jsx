import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { describeReasons } from '../utils/reasons';
import { MAX_ATTACHMENT_COUNT } from '../utils/typeRules';
import { AddButton } from './AddButton';
import { DefinitionList } from './DefinitionList';

export function TypeAttachmentsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requiredAttachments, optionalAttachments } = useTypeEditor().lists;
  const openEditor = (listName, index) =>
    navigation.navigate('AttachmentEditor', { listName, index });

  return (
    <>
      {['requiredAttachments', 'optionalAttachments'].map(listName => (
        <DefinitionList
          key={listName}
          listName={listName}
          emptyIcon="document-attach-outline"
          getRowProps={(attachment, index) => ({
            icon: 'document-attach-outline',
            subtitle: describeReasons(attachment.reasons),
            onPress: () => openEditor(listName, index),
          })}
        />
      ))}
      <AddButton
        label={t('admin.attachment.add')}
        itemCount={
          requiredAttachments.fields.length + optionalAttachments.fields.length
        }
        limit={MAX_ATTACHMENT_COUNT}
        onPress={() => openEditor('requiredAttachments')}
      />
    </>
  );
}
