import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createDraft } from '../support/applications';
import { failRequests, holdRequests } from '../support/network';
import { openProfileItem } from '../support/profileTab';
import { createSampleAddresses, LONG_NAME } from '../support/sampleAddresses';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInEachVariant('profile tab', async ({ page, capture, t, isSmall }) => {
  const resident = await createResident(isSmall ? { fullName: LONG_NAME } : {});
  await createSampleAddresses(resident, isSmall);
  await createDraft(resident, { hasAttachments: false });
  await openApp(page, resident);
  await openTab(page, t('common.tabs.Profile'));
  const addressesRow = getButton(page, `${t('profile.addresses.title')} 2`);
  await addressesRow.waitFor();
  await capture('profile/profile');

  await getButton(page, t('profile.edit.title')).click();
  await page.getByLabel(t('domain.profileFields.district')).waitFor();
  await capture('profile/edit-profile');

  await getButton(page, t('common.back')).click();
  await addressesRow.click();
  await capture('profile/addresses');

  await getButton(
    page,
    t('profile.addresses.editNamed', { label: 'Rumah' }),
  ).click();
  await capture('profile/edit-address');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('profile.addresses.add')).click();
  await capture('profile/new-address');

  await getButton(page, t('common.back')).click();
  await getButton(
    page,
    t('profile.addresses.deleteNamed', { label: 'Rumah' }),
  ).click();
  await capture('profile/delete-address-sheet');
});

captureInLightVariant('address list states', async ({ page, capture, t }) => {
  const stopFailing = await failRequests(page, 'GET /me/addresses');
  const releaseRequests = await holdRequests(page, 'GET /me/addresses');
  await openProfileItem(page, await createResident(), 'Addresses');
  await capture('profile/addresses-loading');

  releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('profile/addresses-error');

  await page.context().setOffline(true);
  await getButton(page, 'Retry').click();
  await getVisibleText(page, t('common.offlineTitle')).waitFor();
  await capture('profile/addresses-offline');

  await stopFailing();
  await page.context().setOffline(false);
  await getVisibleText(page, t('profile.addresses.emptyTitle')).waitFor();
  await capture('profile/addresses-empty');
});

captureInLightVariant('edit profile offline', async ({ page, capture, t }) => {
  await openProfileItem(page, await createResident(), 'Edit profile');
  await page.getByLabel('District').waitFor();
  await page.getByLabel('Full name').fill('Siti Rahmawati');
  await page.context().setOffline(true);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await capture('profile/edit-profile-offline');

  await getButton(page, 'Back').click();
  await capture('profile/discard-sheet');
});
