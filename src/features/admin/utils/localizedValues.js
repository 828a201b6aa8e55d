/** Returns the form values of a LocalizedText, which may be absent. */
export function getLocalizedValues(text) {
  return { id: text?.id ?? '', en: text?.en ?? '' };
}

/** Returns undefined for blank `values`, because the API refuses a LocalizedText with a blank `id`. */
export function buildOptionalText(values) {
  return values.id.trim() ? values : undefined;
}
