import { getButton } from './app';

/** Shows `image`, a PNG, to the browser's scanner, which decodes it. */
export async function scanImage(page, image) {
  await page
    .getByLabel('Choose an image of a QR code')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer: image });
}

/** Opens the pickup code from Application detail and returns a PNG of the QR code as drawn. */
export async function capturePickupQrCode(page) {
  await getButton(page, 'Show pickup code').click();
  return page.getByRole('img', { name: 'Pickup QR code' }).screenshot();
}
