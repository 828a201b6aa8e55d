import { createAddress, createResident } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createDraft } from '../support/applications';
import { LONG_NAME } from '../support/longName';
import { failRequests, holdRequests } from '../support/network';
import { openProfileItem } from '../support/profileTab';
import { createSampleAddresses } from '../support/sampleAddresses';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInEachVariant(
  'profile tab',
  async ({ page, captureScreen, t, isSmall }) => {
    const resident = await createResident(
      isSmall ? { fullName: LONG_NAME } : {},
    );
    await createSampleAddresses(resident, isSmall);
    await createDraft(resident, { hasAttachments: false });
    await openApp(page, resident);
    await openTab(page, t('common.tabs.Profile'));
    const addressesRow = getButton(page, `${t('profile.addresses.title')} 2`);
    await addressesRow.waitFor();
    await captureScreen('profile/profile');

    await getButton(page, t('profile.edit.title')).click();
    await page.getByLabel(t('domain.profileFields.district')).waitFor();
    await captureScreen('profile/edit-profile');

    await getButton(page, t('common.back')).click();
    await addressesRow.click();
    await captureScreen('profile/addresses');

    await getButton(
      page,
      t('profile.addresses.editNamed', { label: 'Rumah' }),
    ).click();
    await captureScreen('profile/edit-address');

    await getButton(page, t('common.back')).click();
    await getButton(page, t('profile.addresses.add')).click();
    await captureScreen('profile/new-address');

    await getButton(page, t('common.back')).click();
    await getButton(
      page,
      t('profile.addresses.deleteNamed', { label: 'Rumah' }),
    ).click();
    await captureScreen('profile/delete-address-sheet');
  },
);

captureInLightVariant(
  'address list states',
  async ({ page, captureScreen, t }) => {
    const stopFailing = await failRequests(page, 'GET /me/addresses');
    const releaseRequests = await holdRequests(page, 'GET /me/addresses');
    await openProfileItem(page, await createResident(), 'Addresses');
    await captureScreen('profile/addresses-loading');

    releaseRequests();
    await getButton(page, 'Retry').waitFor();
    await captureScreen('profile/addresses-error');

    await page.context().setOffline(true);
    await getButton(page, 'Retry').click();
    await getVisibleText(page, t('common.offlineTitle')).waitFor();
    await captureScreen('profile/addresses-offline');

    await stopFailing();
    await page.context().setOffline(false);
    await getVisibleText(page, t('profile.addresses.emptyTitle')).waitFor();
    await captureScreen('profile/addresses-empty');
  },
);

captureInLightVariant(
  'edit profile offline',
  async ({ page, captureScreen, t }) => {
    await openProfileItem(page, await createResident(), 'Edit profile');
    await page.getByLabel('District').waitFor();
    await page.getByLabel('Full name').fill('Siti Rahmawati');
    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('profile/edit-profile-offline');

    await getButton(page, 'Back').click();
    await captureScreen('profile/discard-sheet');
  },
);

captureInLightVariant(
  'edit profile failing',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'PUT /me');
    await openProfileItem(page, await createResident(), 'Edit profile');
    await page.getByLabel('District').waitFor();
    await page.getByLabel('Full name').fill('Siti Rahmawati');
    await getButton(page, t('profile.save')).click();
    await getVisibleText(page, t('errors.codes.service_unavailable')).waitFor();
    await captureScreen('profile/edit-profile-error');
  },
);

captureInLightVariant(
  'address form states',
  async ({ page, captureScreen, t }) => {
    const saveButton = getButton(page, t('profile.address.save'));
    await failRequests(page, 'POST /me/addresses');
    await openProfileItem(page, await createResident(), 'Addresses');
    await getButton(page, t('profile.addresses.add')).click();
    await saveButton.click();
    await getVisibleText(page, t('profile.errors.postalCode')).waitFor();
    await captureScreen('profile/new-address-invalid');

    await getButton(page, t('profile.address.useHome')).click();
    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('profile/new-address-offline');

    await page.context().setOffline(false);
    await saveButton.click();
    await getVisibleText(page, t('errors.codes.service_unavailable')).waitFor();
    await captureScreen('profile/new-address-error');
  },
);

captureInLightVariant('address limit', async ({ page, captureScreen, t }) => {
  const resident = await createResident();
  for (let count = 1; count <= 10; count += 1)
    await createAddress(resident, { label: `Rumah ${count}` });
  await openProfileItem(page, resident, 'Addresses');
  await getButton(page, t('profile.addresses.add')).waitFor();
  await captureScreen('profile/addresses-limit');
});
