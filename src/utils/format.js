/** Rp25.000 in both languages. */
export function formatRupiah(amount) {
  return `Rp${String(amount).replace(/\B(?=(\d{3})+$)/g, '.')}`;
}

/** Splits a NIK, a family card number or a pickup code into groups of four characters. */
export function formatInGroups(text) {
  return text.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Shows an Indonesian E.164 number as people write it, and any other identifier unchanged. */
export function formatIdentifier(identifier) {
  return /^\+62\d+$/.test(identifier)
    ? formatInGroups(`0${identifier.slice(3)}`)
    : identifier;
}

/** 14:05 for 845 seconds. */
export function formatCountdown(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/** Joins the non-empty parts of a subtitle. */
export function joinWithDots(...parts) {
  return parts.filter(Boolean).join(' · ');
}
