/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {Schemas['DraftInput']} input
 * @returns {Promise<Schemas['Application']>}
 */
export function createDraft(api, input) {
  return api.post('/applications', input);
}

/**
 * @param {ApiClient} api
 * @param {string} applicationId
 * @param {Schemas['DraftPatch']} patch
 * @returns {Promise<Schemas['Application']>}
 */
export function updateDraft(api, applicationId, patch) {
  return api.patch(`/applications/${applicationId}`, patch);
}

/**
 * @param {ApiClient} api
 * @param {string} applicationId
 * @returns {Promise<null>}
 */
export function deleteDraft(api, applicationId) {
  return api.delete(`/applications/${applicationId}`);
}
