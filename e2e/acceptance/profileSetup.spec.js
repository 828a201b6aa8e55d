import { expect, test } from '@playwright/test';
import { buildAddressInput, buildApplicant } from '../../testkit/factories';
import { generateEmail, signIn } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import {
  fillIdentityStep,
  fillSetupSteps,
  signInByEmail,
} from '../support/profileSetup';

test('a 15-digit NIK shows a field error and saves nothing', async ({
  page,
}) => {
  const email = generateEmail();
  await signInByEmail(page, email);

  await fillIdentityStep(page, { nik: '340407520390900' });
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toContainText(
    'Enter all 16 digits. One is missing.',
  );
  const resident = await signIn(email);
  const profile = await resident.send('GET', '/me');
  expect(profile).toMatchObject({ profileComplete: false, fullName: '' });
  expect(profile.nik).toBeUndefined();
});

test('a new resident saves a profile with a delivery address and reaches Home', async ({
  page,
}) => {
  const email = generateEmail();
  await signInByEmail(page, email);

  await fillSetupSteps(page);
  await page.getByRole('radio', { name: 'Same as my home address' }).click();
  await getButton(page, 'Save profile').click();

  await expect(getVisibleText(page, 'No applications yet')).toBeVisible();
  const resident = await signIn(email);
  expect(await resident.send('GET', '/me')).toMatchObject(buildApplicant());
  expect(await resident.send('GET', '/me/addresses')).toMatchObject({
    items: [buildAddressInput()],
  });
});

test('correcting a digit in the middle of a NIK keeps the caret there', async ({
  page,
}) => {
  await openApp(page, await signIn(generateEmail()));
  const nikField = page.getByLabel('NIK');
  await nikField.pressSequentially('3404075203119001');

  await nikField.evaluate(input => input.setSelectionRange(14, 14));
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('90');

  await expect(nikField).toHaveValue('3404 0752 0390 9001');
});

// The Etc/GMT zones invert the sign and have no daylight saving time.
const timeZonesByOffset = {
  'UTC+7': 'Asia/Jakarta',
  'UTC+9': 'Asia/Jayapura',
  'UTC-8': 'Etc/GMT+8',
};

for (const [offset, timezoneId] of Object.entries(timeZonesByOffset)) {
  test.describe(`in ${offset}`, () => {
    test.use({ timezoneId });

    test('a birth date is stored and shown as picked', async ({ page }) => {
      const resident = await signIn(generateEmail());
      await openApp(page, resident);

      await fillSetupSteps(page, { birthDate: '1990-08-17' });
      await getButton(page, 'Save profile').click();
      await openTab(page, 'Profile');
      await getButton(page, 'Edit profile').click();

      await expect(getVisibleText(page, '17 August 1990')).toBeVisible();
      const profile = await resident.send('GET', '/me');
      expect(profile.birthDate).toBe('1990-08-17');
    });
  });
}
