import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { createResident } from '../support/api';
import { getButton, openApp } from '../support/app';
import {
  createDraft,
  DOCUMENT_IMAGE_PATH,
  getApplication,
} from '../support/applications';
import {
  DOCUMENT_PDF_PATH,
  getSlot,
  pickFile,
  waitForCameraFrame,
} from '../support/attachments';
import { API_URL } from '../support/environment';
import { failRequests } from '../support/network';
import {
  generateTextPhoto,
  inspectImage,
  installFakeCamera,
} from '../support/photos';
import { resumeDraft } from '../support/wizard';

// document.png stored on its side, with EXIF orientation 6 and GPS coordinates.
const ROTATED_PHOTO_PATH = 'e2e/fixtures/document-exif-orientation-6.jpg';
const TYPE_NAME = 'Identity card (KTP)';

async function openEmptySlot(page) {
  const resident = await createResident();
  const draft = await createDraft(resident, { hasAttachments: false });
  await openApp(page, resident);
  await resumeDraft(page, TYPE_NAME);
  const slot = getSlot(page, 'Family card');
  await slot.waitFor();

  async function downloadStoredFile() {
    await expect(slot).toContainText('Uploaded', { timeout: 60_000 });
    const { attachments } = await getApplication(resident, draft.id);
    const { url } = await resident.send(
      'GET',
      `/attachments/${attachments[0].id}/url`,
    );
    const response = await fetch(new URL(url, API_URL));
    return Buffer.from(await response.arrayBuffer());
  }

  return { slot, downloadStoredFile };
}

test('a photo with EXIF orientation 6 is stored upright', async ({ page }) => {
  const stampCentre = { x: 720, y: 420 };
  const { slot, downloadStoredFile } = await openEmptySlot(page);

  await pickFile(slot, { file: ROTATED_PHOTO_PATH });

  const storedImage = await inspectImage(
    page,
    await downloadStoredFile(),
    stampCentre,
  );
  const expectedImage = await inspectImage(
    page,
    readFileSync(DOCUMENT_IMAGE_PATH),
    stampCentre,
  );
  expect(storedImage).toEqual({
    ...expectedImage,
    red: expect.closeTo(expectedImage.red, -1),
  });
});

test('a stored photo has no orientation or location metadata', async ({
  page,
}) => {
  const { slot, downloadStoredFile } = await openEmptySlot(page);

  await pickFile(slot, { file: ROTATED_PHOTO_PATH });

  expect(readFileSync(ROTATED_PHOTO_PATH).includes('Exif\0\0')).toBe(true);
  expect((await downloadStoredFile()).includes('Exif\0\0')).toBe(false);
});

test('a 12-megapixel photo is stored at 2,000 pixels and about 500 KB', async ({
  page,
}) => {
  const { slot, downloadStoredFile } = await openEmptySlot(page);

  await pickFile(slot, { file: await generateTextPhoto(page) });

  const storedBytes = await downloadStoredFile();
  expect(await inspectImage(page, storedBytes)).toMatchObject({
    width: 1500,
    height: 2000,
  });
  expect(storedBytes.length).toBeGreaterThan(350_000);
  expect(storedBytes.length).toBeLessThan(650_000);
});

test('a PDF is stored unchanged', async ({ page }) => {
  const { slot, downloadStoredFile } = await openEmptySlot(page);
  await pickFile(slot, { file: DOCUMENT_PDF_PATH, sourceName: 'PDF' });
  expect(await downloadStoredFile()).toEqual(readFileSync(DOCUMENT_PDF_PATH));
});

test('a camera photo is stored', async ({ page }) => {
  await installFakeCamera(page);
  const { slot, downloadStoredFile } = await openEmptySlot(page);
  await slot.getByRole('button', { name: 'Camera' }).click();
  await waitForCameraFrame(page);

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();

  expect(await inspectImage(page, await downloadStoredFile())).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('a failed upload resumes automatically after a restart', async ({
  page,
}) => {
  const { slot, downloadStoredFile } = await openEmptySlot(page);
  const stopFailing = await failRequests(page, /^PUT \/attachments/);
  await pickFile(slot, { file: DOCUMENT_PDF_PATH, sourceName: 'PDF' });
  await expect(slot).toContainText('Upload failed');
  await page.goto('about:blank');
  await stopFailing();

  await openApp(page);
  await resumeDraft(page, TYPE_NAME);

  expect(await downloadStoredFile()).toEqual(readFileSync(DOCUMENT_PDF_PATH));
});

test('a photo whose conversion a restart interrupted is stored without metadata', async ({
  page,
}) => {
  const { slot, downloadStoredFile } = await openEmptySlot(page);
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {
      window.hasEncodingStarted = true;
    };
  });
  await pickFile(slot, { file: ROTATED_PHOTO_PATH });
  await page.waitForFunction(() => window.hasEncodingStarted);

  await openApp(page);
  await resumeDraft(page, TYPE_NAME);

  expect((await downloadStoredFile()).includes('Exif\0\0')).toBe(false);
});
