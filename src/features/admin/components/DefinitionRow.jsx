import { useTranslation } from 'react-i18next';
import { Column, FieldError, ListRow } from '../../../components';
import { localizeText } from '../../../i18n';
import { getFieldErrorMessage } from '../../../utils/errors';
import { useScrollIntoView } from '../hooks/useScrollIntoView';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { MoveButtons } from './MoveButtons';

export function DefinitionRow({ listName, index, isReordering, ...rowProps }) {
  const { t } = useTranslation();
  const { lists, errorsByRowId } = useTypeEditor();
  const list = lists[listName];
  const row = list.fields[index];
  const title = localizeText(row.label);
  const [errorCode] = Object.values(errorsByRowId[row.id] ?? {});
  const viewRef = useScrollIntoView(errorCode);

  return (
    <Column ref={viewRef} collapsable={false} gap="xs">
      {isReordering ? (
        <ListRow
          title={title}
          trailing={<MoveButtons list={list} index={index} label={title} />}
        />
      ) : (
        <ListRow title={title} {...rowProps} />
      )}
      {errorCode && (
        <FieldError
          message={
            errorCode === 'duplicate'
              ? t('admin.editor.duplicateRow', { label: title })
              : getFieldErrorMessage(errorCode)
          }
        />
      )}
    </Column>
  );
}
