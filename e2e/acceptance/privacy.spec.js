import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import {
  createResident,
  createStaffMember,
  generateEmail,
  signIn,
} from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import {
  createDraft,
  getApplication,
  performAction,
} from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { openProfileItem } from '../support/profileTab';

/** The browser adapters keep both the secure store and AsyncStorage in localStorage. */
function listStorageKeysOfUser(page, { credentials }) {
  return page.evaluate(
    uid =>
      Object.keys(localStorage).filter(
        key => key.includes(uid) || localStorage.getItem(key).includes(uid),
      ),
    credentials.uid,
  );
}

async function confirmDeletion(page) {
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();
  await getButton(page, 'Send code').waitFor();
}

test('the access log names the officer who opened an application', async ({
  page,
}) => {
  const resident = await createResident();
  const { id, reference } = await createApplicationInState(
    resident,
    'Submitted',
  );
  await getApplication(await createStaffMember({ fullName: 'Ratna Dewi' }), id);

  await openProfileItem(page, resident, 'Who viewed my data');

  await expect(page.getByRole('button', { name: 'Ratna Dewi' })).toContainText(
    reference,
  );
});

test('the data download is a ZIP with the records and the attachments', async ({
  page,
}) => {
  const resident = await createResident();
  const { attachments } = await createApplicationInState(resident, 'Submitted');
  await openProfileItem(page, resident, 'Download my data');

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download ZIP file').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(
    /^lontar-data-\d{4}-\d{2}-\d{2}\.zip$/,
  );
  // A ZIP stores its entry names uncompressed.
  const archive = await readFile(await download.path(), 'latin1');
  expect(archive.slice(0, 2)).toBe('PK');
  const expectedNames = [
    'profile.json',
    'applications.json',
    'access-log.json',
    ...attachments.map(({ kind }) => kind),
  ];
  expect(expectedNames.filter(name => !archive.includes(name))).toEqual([]);
});

test('an open application blocks account deletion until it is cancelled', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Submitted');
  await openProfileItem(page, resident, 'Delete account');
  await expect(getVisibleText(page, application.reference)).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await performAction(resident, application, 'cancel');

  await expect(getButton(page, 'Delete my account')).toBeEnabled();
});

test('signing in after account deletion starts a new account', async ({
  page,
}) => {
  const resident = await createResident();
  await createDraft(resident);
  await openProfileItem(page, resident, 'Delete account');

  await confirmDeletion(page);

  const newResident = await signIn(resident.identifier);
  expect(newResident.credentials.uid).not.toBe(resident.credentials.uid);
  expect(await newResident.send('GET', '/me')).toMatchObject({
    profileComplete: false,
  });
});

test('account deletion removes the stored data from the device', async ({
  page,
}) => {
  const resident = await createResident();
  await openProfileItem(page, resident, 'Delete account');
  await expect
    .poll(() => listStorageKeysOfUser(page, resident))
    .toContainEqual(expect.stringContaining('queries'));

  await confirmDeletion(page);

  await expect.poll(() => listStorageKeysOfUser(page, resident)).toEqual([]);
});

test('an account without a profile is deleted from profile setup', async ({
  page,
}) => {
  const email = generateEmail();
  const account = await signIn(email);
  await openApp(page, account);
  await getButton(page, 'Close').click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await confirmDeletion(page);

  const newAccount = await signIn(email);
  expect(newAccount.credentials.uid).not.toBe(account.credentials.uid);
});
