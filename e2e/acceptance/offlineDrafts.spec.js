import { expect, test } from '@playwright/test';
import { createResident, signIn } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createDraft, getApplication } from '../support/applications';
import { pickFile } from '../support/attachments';
import { restartOffline } from '../support/offline';
import { fillIdentityCardForm, resumeDraft } from '../support/wizard';

const CACHE_THROTTLE_MS = 1000;

test('a draft edited offline appears on another device after reconnecting', async ({
  browser,
  page,
}) => {
  const resident = await createResident();
  await createDraft(resident, {
    formData: { occupation: '' },
    hasAttachments: false,
  });
  const otherDevice = await browser.newContext();
  const otherPage = await otherDevice.newPage();
  await openApp(otherPage, await signIn(resident.identifier));
  await resumeDraft(otherPage, 'Identity card (KTP)');
  await openApp(page, resident);
  await resumeDraft(page, 'Identity card (KTP)');
  await page.getByLabel('Occupation').waitFor();

  await page.context().setOffline(true);
  await page.getByLabel('Occupation').pressSequentially('Petani');
  await expect(
    getVisibleText(page, 'Offline – changes will sync'),
  ).toBeVisible();
  await expect(otherPage.getByLabel('Occupation')).toHaveValue('');
  await page.context().setOffline(false);

  await expect(otherPage.getByLabel('Occupation')).toHaveValue('Petani');
  await otherDevice.close();
});

test('a draft and its photos made offline survive a restart and are submitted after reconnecting', async ({
  page,
}) => {
  const resident = await createResident();
  const waitingSlots = getVisibleText(page, 'Waiting for a connection');
  await page.clock.install();
  await openApp(page, resident);
  await openTab(page, 'Apply');
  await getVisibleText(page, 'Identity card (KTP)').waitFor();
  await page.clock.runFor(CACHE_THROTTLE_MS);
  await page.context().setOffline(true);
  await fillIdentityCardForm(page);
  await pickFile(page.getByRole('group').first());
  await pickFile(page.getByRole('group').last());
  await expect(waitingSlots).toHaveCount(2);

  const restoreConnection = await restartOffline(page);
  await resumeDraft(page, 'Identity card (KTP)');
  await expect(waitingSlots).toHaveCount(2);
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox').click();
  await restoreConnection();
  await getButton(page, 'Submit application').click();

  await getVisibleText(page, /KTP-\d{2}-\d{5}/)
    .first()
    .waitFor();
  const { items } = await resident.send('GET', '/applications');
  expect(await getApplication(resident, items[0].id)).toMatchObject({
    state: 'Submitted',
    formData: { birthPlace: 'Sukamaju', occupation: 'Guru' },
    attachments: [{ status: 'uploaded' }, { status: 'uploaded' }],
  });
});
