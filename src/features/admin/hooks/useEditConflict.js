import { useState } from 'react';
import { isGroupDifferent } from '../utils/fieldGroups';

/**
 * A three-way merge of `form` and the latest cached `record`, whose base is the record that the form started from.
 * `getFormValues` converts a record, which is a DocumentType or an Office, to the form's values.
 * @param {{ fieldGroups: import('../utils/fieldGroups').FieldGroup[] }} options
 */
export function useEditConflict({ form, record, getFormValues, fieldGroups }) {
  const [baseRecord, setBaseRecord] = useState(record);
  const baseValues = getFormValues(baseRecord);

  const isEdited = group =>
    isGroupDifferent(group, form.getValues(), baseValues);

  /** Lists the changes in `latestRecord` that saving the form would overwrite. */
  function listOverwrittenChanges(latestRecord = record) {
    const latestValues = getFormValues(latestRecord);
    return fieldGroups
      .filter(
        group =>
          isGroupDifferent(group, latestValues, baseValues) &&
          isGroupDifferent(group, latestValues, form.getValues()),
      )
      .map(group => ({
        labelKey: group.labelKey,
        savedText: group.formatValues(latestValues),
        editedText: isEdited(group)
          ? group.formatValues(form.getValues())
          : null,
      }));
  }

  /** A later revision that the form would not overwrite, such as a deactivation, is no conflict. */
  function getExpectedRevision(latestRecord = record) {
    return listOverwrittenChanges(latestRecord).length === 0
      ? latestRecord.revision
      : baseRecord.revision;
  }

  function discardEdits() {
    setBaseRecord(record);
    form.reset(getFormValues(record));
  }

  function mergeEdits() {
    const mergedValues = getFormValues(record);
    for (const group of fieldGroups.filter(isEdited)) {
      for (const name of group.fieldNames)
        mergedValues[name] = form.getValues(name);
    }
    discardEdits();
    form.reset(mergedValues, { keepDefaultValues: true });
  }

  return {
    listOverwrittenChanges,
    getExpectedRevision,
    discardEdits,
    mergeEdits,
  };
}
