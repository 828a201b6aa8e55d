/** A pickup QR code holds this prefix and then the pickup code. */
export const PICKUP_QR_PREFIX = 'LONTAR:PICKUP:';
