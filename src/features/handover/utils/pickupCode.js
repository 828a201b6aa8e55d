import { i18n } from '../../../i18n';
import { PICKUP_QR_PREFIX } from '../../applications/utils/pickupQrPrefix';

const PICKUP_CODE_LENGTH = 8;

/** Returns the pickup code in the `payload` of a QR code, or null when Lontar did not draw it. */
export function parseQrPayload(payload) {
  const pickupCode = payload.slice(PICKUP_QR_PREFIX.length);
  const isPickupPayload =
    payload.startsWith(PICKUP_QR_PREFIX) &&
    pickupCode.length === PICKUP_CODE_LENGTH;
  return isPickupPayload ? pickupCode : null;
}

export function normalizePickupCode(text) {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns true, or the message of a field error. */
export function validatePickupCode(text) {
  const pickupCode = normalizePickupCode(text);
  if (pickupCode.length !== PICKUP_CODE_LENGTH)
    return i18n.t('handover.typed.wrongLength');
  if (/[01IO]/.test(pickupCode))
    return i18n.t('handover.typed.excludedCharacter');
  return true;
}
