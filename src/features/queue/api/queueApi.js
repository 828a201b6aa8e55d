/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {{ segment: Schemas['QueueSegment'], typeId?: string, flagged?: boolean, cursor?: string }} params
 * @returns {Promise<Schemas['QueuePage']>}
 */
export function listQueue(api, params) {
  return api.get('/queue', params);
}

/**
 * `term` travels in the body, because it can be a NIK and URLs are logged.
 * @param {ApiClient} api
 * @param {Schemas['SearchInput']} input
 * @returns {Promise<Schemas['SearchPage']>}
 */
export function searchApplications(api, input) {
  return api.post('/queue/search', input);
}

/**
 * @param {ApiClient} api
 * @param {Schemas['NextReviewInput']} input
 * @returns {Promise<Schemas['Application'] | null>} null when no application is available.
 */
export function leaseNextApplication(api, input) {
  return api.post('/queue/next', input);
}
