/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {string | null} cursor
 * @returns {Promise<Schemas['NotificationPage']>}
 */
export function listNotifications(api, cursor) {
  return api.get('/notifications', { cursor });
}

/**
 * Marks the notification `lastId` and every older one as read.
 * @param {ApiClient} api
 * @param {string} lastId
 * @returns {Promise<null>}
 */
export function markNotificationsRead(api, lastId) {
  return api.post('/notifications/read', { lastId });
}
