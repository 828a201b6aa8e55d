export const FEMALE_DAY_OFFSET = 40;

/**
 * True when digits 7 to 12 of `nik` encode `birthDate` (YYYY-MM-DD) as DDMMYY.
 * A NIK holds no century, so the date is encoded and compared; the NIK is never decoded.
 */
export function matchesBirthDate(nik, birthDate) {
  const [year, month, day] = birthDate.split('-');
  const encodedDays = [day, Number(day) + FEMALE_DAY_OFFSET];
  return encodedDays.some(
    encodedDay => nik.slice(6, 12) === `${encodedDay}${month}${year.slice(2)}`,
  );
}

/** 3404 •••• •••• 9001, which hides the birth date. */
export function maskNik(nik) {
  return `${nik.slice(0, 4)} •••• •••• ${nik.slice(-4)}`;
}
