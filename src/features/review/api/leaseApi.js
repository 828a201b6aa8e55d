/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * Returns the application, leased if it is in review and no colleague holds it.
 * @param {ApiClient} api
 * @param {string} applicationId
 * @returns {Promise<Schemas['Application']>}
 */
export function startReview(api, applicationId) {
  return api.post(`/applications/${applicationId}/review`);
}

/**
 * Takes or renews the review lease. A colleague's unexpired lease is returned unchanged.
 * @param {ApiClient} api
 * @param {string} applicationId
 * @returns {Promise<Schemas['Lease']>}
 */
export function acquireLease(api, applicationId) {
  return api.put(`/applications/${applicationId}/lease`);
}

/**
 * @param {ApiClient} api
 * @param {string} applicationId
 * @returns {Promise<null>}
 */
export function releaseLease(api, applicationId) {
  return api.delete(`/applications/${applicationId}/lease`);
}
