/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * Finds the application of an unused code without consuming the code.
 * @param {ApiClient} api
 * @param {string} pickupCode
 * @returns {Promise<Schemas['Application']>}
 */
export function lookUpPickupCode(api, pickupCode) {
  return api.post('/pickup-codes/lookup', { pickupCode });
}
