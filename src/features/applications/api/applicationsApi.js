/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {{ state?: Schemas['State'][], cursor?: string, limit?: number }} params
 * @returns {Promise<Schemas['ApplicationPage']>}
 */
export function listApplications(api, params) {
  return api.get('/applications', params);
}

/**
 * @param {ApiClient} api
 * @param {string} applicationId
 * @returns {Promise<Schemas['Application']>}
 */
export function getApplication(api, applicationId) {
  return api.get(`/applications/${applicationId}`);
}

/**
 * @param {ApiClient} api
 * @param {{ applicationId: string, action: Schemas['Action'], body?: object, idempotencyKey: string }} request
 * @returns {Promise<Schemas['Application']>}
 */
export function performAction(
  api,
  { applicationId, action, body, idempotencyKey },
) {
  return api.post(`/applications/${applicationId}/${action}`, body, {
    'Idempotency-Key': idempotencyKey,
  });
}
