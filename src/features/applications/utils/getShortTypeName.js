import { localizeText } from '../../../i18n';

/** Drops a trailing abbreviation of the document's `code`, as in "Identity card (KTP)", for narrow rows. */
export function getShortTypeName(name, code) {
  const abbreviation = new RegExp(` \\(${code}(-el)?\\)$`);
  return localizeText(name).replace(abbreviation, '');
}
