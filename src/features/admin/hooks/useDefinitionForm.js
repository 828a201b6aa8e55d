import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyFieldErrors } from '../../../utils/errors';
import { useTypeEditor } from './useTypeEditor';

/** The form of the editor's field or attachment at `index`, or of a new one. It shows the row's server errors. */
export function useDefinitionForm({ listName, index }, getValues) {
  const { t } = useTranslation();
  const { lists, errorsByRowId } = useTypeEditor();
  const row = lists[listName].fields[index];
  const form = useForm({ defaultValues: getValues(row) });
  const [initialErrors] = useState(errorsByRowId[row?.id]);

  useEffect(() => {
    applyFieldErrors(
      form,
      { fields: initialErrors },
      { duplicate: t('admin.editor.duplicateLabel') },
    );
  }, [form, initialErrors, t]);

  return form;
}
