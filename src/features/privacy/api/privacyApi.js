/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** The ZIP of the resident's records and attachments. */
export const ACCOUNT_EXPORT_PATH = '/me/export';

/**
 * @param {ApiClient} api
 * @param {{ cursor?: string }} params
 * @returns {Promise<Schemas['AccessLogPage']>}
 */
export function listAccessLog(api, params) {
  return api.get('/me/access-log', params);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['DeletionBlocker'][]>}
 */
export async function listDeletionBlockers(api) {
  const { items } = await api.get('/me/deletion-blockers');
  return items;
}

/** @param {ApiClient} api */
export function deleteAccount(api) {
  return api.delete('/me');
}
