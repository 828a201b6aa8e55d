/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Office']>}
 */
export function getOffice(api) {
  return api.sendAnonymously({ method: 'GET', url: '/office' });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['DocumentType'][]>}
 */
export async function listDocumentTypes(api) {
  const { items } = await api.get('/document-types');
  return items;
}
