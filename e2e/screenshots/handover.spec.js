import { readFileSync } from 'node:fs';
import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createApplicationInState } from '../support/applicationStates';
import { scanImage } from '../support/handover';
import { LONG_NAME } from '../support/longName';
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

captureInEachVariant(
  'handover',
  async ({ page, captureScreen, t, isSmall }) => {
    const resident = await createResident(
      isSmall ? { fullName: LONG_NAME } : {},
    );
    const { pickupCode } = await createApplicationInState(
      resident,
      'ReadyForPickup',
    );
    await openHandover(page, t);
    await getButton(page, t('attachments.camera.torchOn')).waitFor();
    await captureScreen('handover/scanner');

    await typeCode(page, t, pickupCode);
    await captureScreen('handover/typed-code');

    await getButton(page, t('handover.typed.submit')).click();
    await getButton(page, t('handover.match.confirm')).waitFor();
    await captureScreen('handover/match');

    await page.getByLabel(t('handover.match.hasCollector')).click();
    await page
      .getByRole('textbox')
      .fill(isSmall ? 'Raden Mas Joko Purwanto Kusumaningrat' : 'Joko Rahma');
    await captureScreen('handover/collector');

    await getButton(page, t('handover.match.confirm')).click();
    await getVisibleText(page, t('handover.collected')).waitFor();
    await captureScreen('handover/collected');

    await getButton(page, t('handover.scanAnother')).click();
    await typeCode(page, t, pickupCode);
    await getButton(page, t('handover.typed.submit')).click();
    await getVisibleText(page, t('handover.results.used.title')).waitFor();
    await captureScreen('handover/used-code');
  },
);

captureInLightVariant('handover states', async ({ page, captureScreen, t }) => {
  await openHandover(page, t);
  await scanImage(page, readFileSync('e2e/fixtures/qr-code-foreign.png'));
  await getVisibleText(page, t('handover.results.foreign.title')).waitFor();
  await captureScreen('handover/foreign-code');
  await getButton(page, t('handover.scanAnother')).click();

  const stopFailing = await failRequests(page, LOOKUP_ROUTE);
  const releaseRequests = await holdRequests(page, LOOKUP_ROUTE);
  await scanImage(page, readFileSync('e2e/fixtures/qr-code-unknown.png'));
  await getVisibleText(page, t('handover.checking')).waitFor();
  await captureScreen('handover/loading');

  releaseRequests();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('handover/error');

  await stopFailing();
  await getButton(page, t('common.retry')).click();
  await getVisibleText(page, t('handover.results.unknown.title')).waitFor();
  await captureScreen('handover/unknown-code');
  await getButton(page, t('handover.scanAnother')).click();

  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen('handover/offline');
});

captureInLightVariant(
  'handover failures',
  async ({ page, captureScreen, t }) => {
    const { id, pickupCode } = await createApplicationInState(
      await createResident(),
      'ReadyForPickup',
      { code: 'KIA' },
    );
    await failRequests(page, `POST /applications/${id}/collect`);
    await openHandover(page, t);
    await typeCode(page, t, '7KQ4M0XD');
    await getButton(page, t('handover.typed.submit')).click();
    await getVisibleText(page, t('handover.typed.excludedCharacter')).waitFor();
    await captureScreen('handover/typed-code-error');

    await page.getByRole('textbox').fill(pickupCode);
    await getButton(page, t('handover.typed.submit')).click();
    await getButton(page, t('handover.match.confirm')).click();
    await page.getByRole('alert').waitFor();
    await captureScreen('handover/confirmation-error');
  },
);

captureInLightVariant(
  'handover without a camera',
  async ({ page, captureScreen, t }) => {
    // Granting no permission denies every one.
    await page.context().grantPermissions([]);
    await openHandover(page, t);
    await getButton(page, t('attachments.camera.openSettings')).waitFor();
    await captureScreen('handover/camera-denied');
  },
);
