import { readFileSync } from 'node:fs';
import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createApplicationInState } from '../support/applications';
import { scanImage } from '../support/handover';
import { failRequests, holdRequests } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const LOOKUP_ROUTE = 'POST /pickup-codes/lookup';

async function openHandover(page, t) {
  await openApp(page, await createStaffMember());
  await openTab(page, t('common.tabs.Handover'));
}

async function typeCode(page, t, pickupCode) {
  await getButton(page, t('handover.typeCode')).click();
  await page.getByRole('textbox').fill(pickupCode);
}

captureInEachVariant('handover', async ({ page, capture, t, isSmall }) => {
  const resident = await createResident(
    isSmall ? { fullName: 'Raden Ajeng Siti Rahmawati Kusumaningrum' } : {},
  );
  const { pickupCode } = await createApplicationInState(
    resident,
    'ReadyForPickup',
  );
  await openHandover(page, t);
  await getButton(page, t('attachments.camera.torchOn')).waitFor();
  await capture('handover/scanner');

  await typeCode(page, t, pickupCode);
  await capture('handover/typed-code');

  await getButton(page, t('handover.typed.submit')).click();
  await getButton(page, t('handover.match.confirm')).waitFor();
  await capture('handover/match');

  await page.getByLabel(t('handover.match.hasCollector')).click();
  await page.getByRole('textbox').fill('Joko Rahma');
  await capture('handover/collector');

  await getButton(page, t('handover.match.confirm')).click();
  await getVisibleText(page, t('handover.collected')).waitFor();
  await capture('handover/collected');

  await getButton(page, t('handover.scanAnother')).click();
  await typeCode(page, t, pickupCode);
  await getButton(page, t('handover.typed.submit')).click();
  await getVisibleText(page, t('handover.results.used.title')).waitFor();
  await capture('handover/used-code');
});

captureInLightVariant('handover states', async ({ page, capture, t }) => {
  await openHandover(page, t);
  await scanImage(page, readFileSync('e2e/fixtures/qr-code-foreign.png'));
  await getVisibleText(page, t('handover.results.foreign.title')).waitFor();
  await capture('handover/foreign-code');
  await getButton(page, t('handover.scanAnother')).click();

  const restoreRequests = await failRequests(page, LOOKUP_ROUTE);
  const releaseRequests = await holdRequests(page, LOOKUP_ROUTE);
  await scanImage(page, readFileSync('e2e/fixtures/qr-code-unknown.png'));
  await getVisibleText(page, t('handover.checking')).waitFor();
  await capture('handover/loading');

  releaseRequests();
  await getButton(page, t('common.retry')).waitFor();
  await capture('handover/error');

  await restoreRequests();
  await getButton(page, t('common.retry')).click();
  await getVisibleText(page, t('handover.results.unknown.title')).waitFor();
  await capture('handover/unknown-code');
  await getButton(page, t('handover.scanAnother')).click();

  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await capture('handover/offline');
});

captureInLightVariant(
  'handover without a camera',
  async ({ page, capture, t }) => {
    // Granting no permission denies every one.
    await page.context().grantPermissions([]);
    await openHandover(page, t);
    await getButton(page, t('attachments.camera.openSettings')).waitFor();
    await capture('handover/camera-denied');
  },
);
