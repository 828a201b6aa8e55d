import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { applyFieldErrors } from '../../../utils/errors';
import { typeFieldGroups } from '../utils/fieldGroups';
import {
  findErrorSection,
  groupErrorsByRow,
  selectDetailErrors,
} from '../utils/typeErrors';
import { getTypeValues } from '../utils/typeValues';
import { useEditConflict } from './useEditConflict';
import { useSaveDocumentType } from './useSaveDocumentType';

/** Holds the edits to `documentType`, which has no `id` when it is new, until `saveType` sends them. */
export function useTypeForm(documentType) {
  const { t } = useTranslation();
  const [section, setSection] = useState('details');
  const form = useForm({ defaultValues: getTypeValues(documentType) });
  const { control } = form;
  const lists = {
    requiredAttachments: useFieldArray({
      control,
      name: 'requiredAttachments',
    }),
    optionalAttachments: useFieldArray({
      control,
      name: 'optionalAttachments',
    }),
    formFields: useFieldArray({ control, name: 'formFields' }),
  };
  const conflict = useEditConflict({
    form,
    record: documentType,
    getFormValues: getTypeValues,
    fieldGroups: typeFieldGroups,
  });

  function showFieldErrors({ fields }) {
    setSection(findErrorSection(fields) ?? section);
    applyFieldErrors(
      form,
      { fields: selectDetailErrors(fields) },
      { duplicate: t('admin.details.duplicateName') },
    );
  }

  const mutation = useSaveDocumentType(documentType.id, {
    onSuccess: () => showToast(t('admin.editor.saved')),
    onError: showFieldErrors,
  });
  const saveType = form.handleSubmit(
    values =>
      mutation.mutate({
        ...values,
        requiredAttachments: lists.requiredAttachments.fields,
        optionalAttachments: lists.optionalAttachments.fields,
        formFields: lists.formFields.fields,
        active: documentType.active,
        expectedRevision: conflict.getExpectedRevision(),
      }),
    () => setSection('details'),
  );
  const fieldErrors = mutation.error?.fields ?? {};

  return {
    documentType,
    form,
    lists,
    hasChanges: form.formState.isDirty,
    section,
    setSection,
    mutation,
    conflict,
    fieldErrors,
    // useFieldArray gives an updated row a new id, which clears the row's errors.
    errorsByRowId: groupErrorsByRow(fieldErrors, mutation.variables),
    saveType,
  };
}
