/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {Schemas['ReportPeriod']} period
 * @returns {Promise<Schemas['OfficeReport']>}
 */
export function getOfficeReport(api, period) {
  return api.get('/reports/office', { period });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['OfficeStatus']>}
 */
export function getOfficeStatus(api) {
  return api.get('/office/status');
}

/** @param {Schemas['ReportPeriod']} period */
export function getExportPath(period) {
  return `/reports/office/export?period=${period}`;
}

/**
 * @param {ApiClient} api
 * @param {{ refunded: boolean, cursor?: string }} params
 * @returns {Promise<Schemas['RefundPage']>}
 */
export function listRefunds(api, params) {
  return api.get('/refunds', params);
}

/**
 * @param {ApiClient} api
 * @param {string} paymentId
 * @param {Schemas['RefundInput']} input
 * @returns {Promise<Schemas['Payment']>}
 */
export function markRefunded(api, paymentId, input) {
  return api.post(`/payments/${paymentId}/refund`, input);
}
