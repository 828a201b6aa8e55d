/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Address'][]>} Oldest first.
 */
export async function listAddresses(api) {
  const { items } = await api.get('/me/addresses');
  return items;
}

/**
 * @param {ApiClient} api
 * @param {Schemas['AddressInput']} input
 * @returns {Promise<Schemas['Address']>}
 */
export function createAddress(api, input) {
  return api.post('/me/addresses', input);
}

/**
 * @param {ApiClient} api
 * @param {string} addressId
 * @param {Schemas['AddressInput']} input
 * @returns {Promise<Schemas['Address']>}
 */
export function updateAddress(api, addressId, input) {
  return api.put(`/me/addresses/${addressId}`, input);
}

/**
 * @param {ApiClient} api
 * @param {string} addressId
 */
export function deleteAddress(api, addressId) {
  return api.delete(`/me/addresses/${addressId}`);
}
