const sectionsByListName = {
  requiredAttachments: 'attachments',
  optionalAttachments: 'attachments',
  formFields: 'form',
};

export const TYPE_SECTIONS = ['details', 'attachments', 'form'];

function getSection(path) {
  return sectionsByListName[path.split('.')[0]] ?? 'details';
}

/** Returns the editor's first section that has one of the server's `fieldErrors`, if any. */
export function findErrorSection(fieldErrors) {
  const sections = Object.keys(fieldErrors).map(getSection);
  return TYPE_SECTIONS.find(section => sections.includes(section));
}

export function selectDetailErrors(fieldErrors) {
  return Object.fromEntries(
    Object.entries(fieldErrors).filter(
      ([path]) => getSection(path) === 'details',
    ),
  );
}

/**
 * Turns `{ 'formFields.2.label.id': code }` into `{ [rowId]: { 'label.id': code } }`.
 * The index refers to `submittedValues`, so an error stays with its row after a reorder.
 */
export function groupErrorsByRow(fieldErrors, submittedValues) {
  const errorsByRowId = {};
  for (const [path, code] of Object.entries(fieldErrors)) {
    const [listName, index, ...propertyPath] = path.split('.');
    if (listName in sectionsByListName && index !== undefined) {
      const rowId = submittedValues[listName][index].id;
      errorsByRowId[rowId] ??= {};
      errorsByRowId[rowId][propertyPath.join('.')] = code;
    }
  }
  return errorsByRowId;
}
