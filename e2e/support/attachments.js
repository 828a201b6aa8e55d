import { DOCUMENT_IMAGE_PATH } from './applications';

export const DOCUMENT_PDF_PATH = 'e2e/fixtures/document.pdf';

export function getSlot(page, label) {
  return page.getByRole('group', { name: label, exact: true });
}

/** Presses a slot's `sourceName` button and picks `file`, a path or `{ name, mimeType, buffer }`. */
export async function pickFile(
  slot,
  { file = DOCUMENT_IMAGE_PATH, sourceName = /^(Gallery|Galeri)/ } = {},
) {
  const fileChooser = slot.page().waitForEvent('filechooser');
  await slot.getByRole('button', { name: sourceName }).click();
  await (await fileChooser).setFiles(file);
}

/** In a browser, expo-camera reports ready before its video has a frame to capture. */
export async function waitForCameraFrame(page) {
  await page.waitForFunction(
    () =>
      document.querySelector('video')?.getVideoPlaybackQuality()
        .totalVideoFrames > 1,
  );
}

/** Waits until the page has decoded at least `imageCount` images. */
export async function waitForImages(page, imageCount) {
  await page.waitForFunction(
    expectedCount =>
      [...document.images].filter(image => image.naturalWidth > 0).length >=
      expectedCount,
    imageCount,
  );
}
