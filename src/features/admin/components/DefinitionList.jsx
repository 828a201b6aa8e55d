import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListCard, FieldError, SectionLabel } from '../../../components';
import { getFieldErrorMessage } from '../../../utils/errors';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { DefinitionRow } from './DefinitionRow';
import { DividedCard } from './DividedCard';

/** The editor's fields or attachments. `getRowProps(row, index)` gives a row's icon, subtitle and onPress. */
export function DefinitionList({ listName, emptyIcon, getRowProps }) {
  const { t } = useTranslation();
  const { lists, fieldErrors } = useTypeEditor();
  const [isReordering, setIsReordering] = useState(false);
  const rows = lists[listName].fields;
  const listErrorCode = fieldErrors[listName];
  const reorderAction = {
    label: t(isReordering ? 'common.done' : 'admin.editor.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };

  return (
    <>
      <SectionLabel action={rows.length > 1 ? reorderAction : undefined}>
        {t(`admin.lists.${listName}.title`)}
      </SectionLabel>
      <FieldError
        message={listErrorCode && getFieldErrorMessage(listErrorCode)}
      />
      {rows.length === 0 ? (
        <EmptyListCard
          icon={emptyIcon}
          message={t(`admin.lists.${listName}.empty`)}
        />
      ) : (
        <DividedCard>
          {rows.map((row, index) => (
            <DefinitionRow
              key={row.id}
              listName={listName}
              index={index}
              isReordering={isReordering}
              {...getRowProps(row, index)}
            />
          ))}
        </DividedCard>
      )}
    </>
  );
}
