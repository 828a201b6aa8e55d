import { useFindExistingApplication } from './useFindExistingApplication';

/** Returns the `{ code, params }` of the reason why the office cannot take `draft` now, if any. */
export function useDraftRefusal(draft) {
  const findExistingApplication = useFindExistingApplication();
  const existing = findExistingApplication(draft.documentType.id);
  if (!draft.documentType.active) return { code: 'document_type_inactive' };
  if (existing && existing.state !== 'Draft' && existing.id !== draft.id) {
    return {
      code: 'open_application_exists',
      params: { applicationId: existing.id },
    };
  }
  return draft.syncError;
}
