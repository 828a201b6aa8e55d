import { expect } from '@playwright/test';
import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createDraft } from '../support/applications';
import {
  DOCUMENT_PDF_PATH,
  getSlot,
  pickFile,
  waitForCameraFrame,
  waitForImages,
} from '../support/attachments';
import { failRequests, holdRequests } from '../support/network';
import { inspectImage, installFakeCamera } from '../support/photos';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';
import { resumeDraft } from '../support/wizard';

const CONTENT_ROUTE = /\/content$/;
const oversizedFile = {
  name: 'scan.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.alloc(6_000_000),
};

/** Opens the four slots of a children's identity card. */
async function openSlots({ page, language }, draftOptions) {
  const resident = await createResident();
  const { documentType } = await createDraft(resident, {
    code: 'KIA',
    ...draftOptions,
  });
  await openApp(page, resident);
  await resumeDraft(page, documentType.name[language], language);
  return [
    ...documentType.requiredAttachments,
    ...documentType.optionalAttachments,
  ]
    .filter(({ reasons }) => reasons.length === 0)
    .map(({ label }) => getSlot(page, label[language]));
}

async function throttleUploads(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 1500,
  });
}

// The browser's PDF plugin has no event for its first paint, so this looks for white paper.
async function waitForPdfPage(page) {
  await expect
    .poll(async () =>
      inspectImage(page, await page.getByTitle('PDF').screenshot(), {
        x: 24,
        y: 24,
      }),
    )
    .toMatchObject({ red: 255 });
}

const pressSlotButton = (slot, name) =>
  slot.getByRole('button', { name }).click();

captureInEachVariant('slot states', async context => {
  const { page, captureScreen, t } = context;
  const slots = await openSlots(context, { hasAttachments: false });
  await pickFile(slots[0], { file: oversizedFile });
  await slots[0].getByRole('alert').waitFor();
  await captureScreen('attachments/slots-refused');

  await pickFile(slots[0]);
  await slots[0].getByText(t('attachments.status.uploaded')).waitFor();
  await waitForImages(page, 1);
  const stopFailing = await failRequests(page, CONTENT_ROUTE);
  await pickFile(slots[2], { file: DOCUMENT_PDF_PATH, sourceName: 'PDF' });
  await slots[2].getByText(t('attachments.status.failed')).waitFor();
  await slots[3].scrollIntoViewIfNeeded();
  await captureScreen('attachments/slots-failed');

  await stopFailing();
  await slots[2].getByText(t('attachments.status.uploaded')).waitFor();
  await throttleUploads(page);
  await pickFile(slots[1]);
  await slots[1].getByText(/%/).waitFor();
  await pickFile(slots[3]);
  await slots[3].getByText(t('attachments.status.waiting')).waitFor();
  await slots[1].getByText(/[4-9]\d%/).scrollIntoViewIfNeeded();
  await captureScreen('attachments/slots-uploading');
});

captureInEachVariant('slot sheets and offline', async context => {
  const { page, captureScreen, t } = context;
  const [slot] = await openSlots(context);
  await pressSlotButton(slot, t('attachments.replace'));
  await waitForImages(page, 3);
  await captureScreen('attachments/slot-replace');

  await pressSlotButton(slot, t('attachments.remove.action'));
  await captureScreen('attachments/remove-sheet');

  await getButton(page, t('attachments.keepFile')).click();
  await page.context().setOffline(true);
  await pickFile(slot);
  await slot.getByText(t('attachments.status.offline')).waitFor();
  await captureScreen('attachments/slots-offline');

  await pressSlotButton(slot, t('attachments.cancel.action', { label: '' }));
  await captureScreen('attachments/cancel-sheet');
});

captureInEachVariant('photo conversion', async context => {
  const { page, captureScreen, t } = context;
  const [slot] = await openSlots(context, { hasAttachments: false });
  await page.evaluate(() => {
    const encodingResult = new Promise(resolve => {
      window.failEncoding = () => resolve(null);
    });
    HTMLCanvasElement.prototype.toBlob = callback =>
      encodingResult.then(callback);
  });
  await pickFile(slot);
  await slot.getByText(t('attachments.status.preparing')).waitFor();
  await captureScreen('attachments/slot-preparing');

  await page.evaluate(() => window.failEncoding());
  await slot.getByText(t('attachments.status.conversionFailed')).waitFor();
  await waitForImages(page, 1);
  await captureScreen('attachments/slot-conversion-failed');
});

captureInEachVariant('camera', async context => {
  const { page, captureScreen, t } = context;
  await installFakeCamera(page);
  const slots = await openSlots(context, { hasAttachments: false });
  await pressSlotButton(slots[1], t('attachments.sources.camera'));
  await waitForCameraFrame(page);
  await captureScreen('attachments/camera');

  await getButton(page, t('attachments.camera.takePhoto')).click();
  await waitForImages(page, 1);
  await captureScreen('attachments/camera-review');
});

captureInEachVariant('camera denied', async context => {
  const { page, captureScreen, t } = context;
  await page.context().grantPermissions([]);
  const slots = await openSlots(context, { hasAttachments: false });
  await pressSlotButton(slots[1], t('attachments.sources.camera'));
  await getButton(page, t('attachments.camera.openSettings')).waitFor();
  await captureScreen('attachments/camera-denied');
});

captureInLightVariant('camera unavailable', async context => {
  const { page, captureScreen, t } = context;
  await page.context().grantPermissions(['camera']);
  const slots = await openSlots(context, { hasAttachments: false });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('camera is in use', 'NotReadableError'));
  });
  await pressSlotButton(slots[1], t('attachments.sources.camera'));
  await getVisibleText(
    page,
    t('attachments.camera.unavailableTitle'),
  ).waitFor();
  await captureScreen('attachments/camera-unavailable');
});

captureInEachVariant('viewer', async context => {
  const { page, captureScreen, t } = context;
  const [slot] = await openSlots(context);
  await pressSlotButton(slot, t('attachments.replace'));
  await pickFile(slot, { file: DOCUMENT_PDF_PATH, sourceName: 'PDF' });
  await slot.getByText('· 1 KB').waitFor();
  await getButton(page, t('common.continue')).click();
  await page
    .getByRole('button', { name: t('attachments.view', { label: '' }) })
    .nth(1)
    .click();
  await getVisibleText(
    page,
    t('attachments.viewer.position', { number: 2, total: 3 }),
  ).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen('attachments/viewer');

  await getButton(page, t('attachments.viewer.rotate')).click();
  await captureScreen('attachments/viewer-rotated');

  await page.getByRole('tab').first().click();
  await waitForPdfPage(page);
  await captureScreen('attachments/viewer-pdf');
});

captureInLightVariant('viewer states', async context => {
  const { page, captureScreen, t } = context;
  await failRequests(page, CONTENT_ROUTE);
  const [slot] = await openSlots(context);
  await pressSlotButton(slot, 'View');
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('attachments/viewer-error');

  await page.context().setOffline(true);
  await getButton(page, t('common.retry')).click();
  await getVisibleText(page, t('common.offlineTitle')).waitFor();
  await captureScreen('attachments/viewer-offline');

  await holdRequests(page, CONTENT_ROUTE);
  await page.context().setOffline(false);
  await page.getByRole('progressbar').waitFor();
  await captureScreen('attachments/viewer-loading');
});
