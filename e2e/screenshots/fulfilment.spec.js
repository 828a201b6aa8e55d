import { createResident, signInAsTestLogin } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { openDetail } from '../support/detail';
import { failRequests, holdRequests } from '../support/network';
import { createSampleAddresses } from '../support/sampleAddresses';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

function chooseOption({ page, t }, option) {
  return page
    .getByRole('radio', { name: t(`fulfilment.${option}.title`) })
    .click();
}

async function openFulfilment({ page, t }, resident) {
  const application = await createApplicationInState(resident, 'Paid');
  await openApp(page, resident);
  await openDetail(page, application);
  await getButton(page, t('applications.actions.fulfilment')).click();
  return application;
}

captureInEachVariant(
  'fulfilment',
  async ({ page, captureScreen, t, isSmall }) => {
    const resident = await createResident();
    await createSampleAddresses(resident, isSmall);
    await openFulfilment({ page, t }, resident);
    await captureScreen('fulfilment/choice');

    await chooseOption({ page, t }, 'pickup');
    await captureScreen('fulfilment/pickup');

    await chooseOption({ page, t }, 'delivery');
    await page.getByRole('radio', { name: 'Rumah' }).waitFor();
    await captureScreen('fulfilment/delivery');
  },
);

captureInLightVariant(
  'fulfilment without an address',
  async ({ page, captureScreen, t }) => {
    const stopFailing = await failRequests(page, 'GET /me/addresses');
    const releaseRequests = await holdRequests(page, 'GET /me/addresses');
    await openFulfilment({ page, t }, await createResident());
    await chooseOption({ page, t }, 'delivery');
    await captureScreen('fulfilment/addresses-loading');

    releaseRequests();
    await getButton(page, 'Retry').waitFor();
    await captureScreen('fulfilment/addresses-error');

    await stopFailing();
    await getButton(page, 'Retry').click();
    await getVisibleText(page, t('fulfilment.noAddress')).waitFor();
    await captureScreen('fulfilment/no-address');
  },
);

captureInLightVariant(
  'fulfilment offline, failed and after printing',
  async ({ page, captureScreen, t }) => {
    const resident = await createResident();
    const application = await openFulfilment({ page, t }, resident);
    await chooseOption({ page, t }, 'pickup');
    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('fulfilment/offline');

    await page.context().setOffline(false);
    await failRequests(page, /\/fulfilment$/);
    await getButton(page, t('common.continue')).click();
    await page.getByRole('alert').waitFor();
    await captureScreen('fulfilment/save-error');

    await performAction(resident, application, 'fulfilment', {
      fulfilment: 'pickup',
    });
    await performAction(
      await signInAsTestLogin('officer'),
      application,
      'printed',
    );
    await getVisibleText(page, t('fulfilment.closed.title')).waitFor();
    await captureScreen('fulfilment/closed');
  },
);
