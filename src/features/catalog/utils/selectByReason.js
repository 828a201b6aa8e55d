export const REASONS = ['new', 'amendment', 'lost', 'damaged'];

/** Returns the form fields or attachment definitions that apply to `reason`. */
export function selectByReason(definitions, reason) {
  return definitions.filter(
    ({ reasons }) => reasons.length === 0 || reasons.includes(reason),
  );
}
