/** Jl. Melati 12, Caturtunggal, Depok 55281 */
export function formatAddress({ line, village, district, postalCode }) {
  return `${line}, ${village}, ${district} ${postalCode}`;
}
