import { expect, test } from '@playwright/test';
import { createResident, signIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { createDraft } from '../support/applications';
import { resumeDraft } from '../support/wizard';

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
