/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * Creates the pending Payment or reopens it. One that has settled meanwhile has no `checkoutUrl`.
 * @param {ApiClient} api
 * @param {string} applicationId
 * @returns {Promise<Schemas['Payment']>}
 */
export function startPayment(api, applicationId) {
  return api.post(`/applications/${applicationId}/payments`);
}

/**
 * @param {ApiClient} api
 * @param {string} paymentId
 * @returns {Promise<Schemas['Payment']>}
 */
export function syncPayment(api, paymentId) {
  return api.post(`/payments/${paymentId}/sync`);
}
