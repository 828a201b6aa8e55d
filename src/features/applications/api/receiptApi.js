/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * Returns the variables of useDownload for the receipt's PDF.
 * @param {Schemas['Application']} application
 * @param {Schemas['Language']} language
 */
export function getReceiptDownload({ id, reference }, language) {
  return {
    path: `/applications/${id}/receipt?language=${language}`,
    fileName: `Lontar-${reference}.pdf`,
  };
}
