/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {Schemas['Language']} language
 * @returns {Promise<null>}
 */
export function updateLanguage(api, language) {
  return api.put('/me/language', { language });
}
