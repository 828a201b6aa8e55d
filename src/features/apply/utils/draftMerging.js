/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const getEditTime = draft => Date.parse(draft.updatedAt);

/** Overlays a local edit on the server's copy; the newest `updatedAt` wins. Either may be undefined. */
export function mergeDraft(application, localDraft) {
  if (!localDraft) return application;
  if (!application) return { ...localDraft, attachments: [] };
  if (getEditTime(localDraft) <= getEditTime(application)) return application;
  const { reason, formData, updatedAt, syncError } = localDraft;
  return { ...application, reason, formData, updatedAt, syncError };
}

/** Updates the type of a draft that the server lacks. `activeTypes` is undefined until it loads. */
export function applyCurrentType(draft, activeTypes) {
  if (!activeTypes) return draft;
  const activeType = activeTypes.find(({ id }) => id === draft.documentType.id);
  return {
    ...draft,
    documentType: activeType ?? { ...draft.documentType, active: false },
  };
}

/** @returns {Schemas['ApplicationSummary']} */
export function summarizeDraft(draft) {
  return {
    id: draft.id,
    typeId: draft.documentType.id,
    typeCode: draft.documentType.code,
    typeName: draft.documentType.name,
    childName: draft.formData.childName,
    reason: draft.reason,
    state: draft.state,
    version: draft.version ?? 0,
    fee: draft.documentType.fee,
    allowedActions: draft.allowedActions ?? ['edit', 'delete'],
    createdAt: draft.createdAt ?? draft.updatedAt,
    updatedAt: draft.updatedAt,
  };
}

/** Returns one row per draft on the server or on this phone, most recently edited first. */
export function mergeDraftRows({ serverRows, localDrafts, deletedIds }) {
  const rowsById = new Map(serverRows.map(row => [row.id, row]));
  for (const localDraft of localDrafts) {
    const row = rowsById.get(localDraft.id);
    const isLocalNewest =
      !row ||
      (row.state === 'Draft' && getEditTime(localDraft) > getEditTime(row));
    if (isLocalNewest) rowsById.set(localDraft.id, summarizeDraft(localDraft));
  }
  return [...rowsById.values()]
    .filter(row => row.state === 'Draft' && !deletedIds.includes(row.id))
    .sort((first, second) => getEditTime(second) - getEditTime(first));
}
