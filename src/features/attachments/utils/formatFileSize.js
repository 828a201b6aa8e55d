import { i18n } from '../../../i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** 412 KB, or 1.4 MB (1,4 MB in Indonesian). */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1));
  return `${megabytes.toLocaleString(i18n.language)} MB`;
}
