/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {Schemas['DocumentTypeInput']} input
 * @returns {Promise<Schemas['DocumentType']>}
 */
export function createDocumentType(api, input) {
  return api.post('/document-types', input);
}

/**
 * @param {ApiClient} api
 * @param {string} typeId
 * @param {Schemas['DocumentTypeInput']} input
 * @returns {Promise<Schemas['DocumentType']>}
 */
export function updateDocumentType(api, typeId, input) {
  return api.put(`/document-types/${typeId}`, input);
}

/**
 * @param {ApiClient} api
 * @param {Schemas['OfficeInput']} input
 * @returns {Promise<Schemas['Office']>}
 */
export function updateOffice(api, input) {
  return api.put('/office', input);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['StaffMember'][]>}
 */
export async function listStaff(api) {
  const { items } = await api.get('/staff');
  return items;
}

/**
 * @param {ApiClient} api
 * @param {Schemas['StaffInput']} input
 * @returns {Promise<Schemas['StaffMember']>}
 */
export function createStaffMember(api, input) {
  return api.post('/staff', input);
}

/**
 * @param {ApiClient} api
 * @param {string} uid
 * @param {Schemas['StaffPatch']} patch
 * @returns {Promise<Schemas['StaffMember']>}
 */
export function updateStaffMember(api, uid, patch) {
  return api.patch(`/staff/${uid}`, patch);
}
