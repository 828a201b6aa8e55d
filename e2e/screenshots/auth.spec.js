import { randomInt } from 'node:crypto';
import { createResident, signInAsTestLogin } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { failRequests, holdRequests } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInEachVariant('sign-in', async ({ page, capture, t }) => {
  await openApp(page);
  await getVisibleText(page, 'Sukamaju').waitFor();
  await page.getByRole('textbox').fill(`0812 0000 ${randomInt(1000, 9999)}`);
  await capture('auth/sign-in');

  await getButton(page, t('auth.sendCode')).click();
  await page.getByLabel(t('auth.code.label')).fill('482');
  await capture('auth/code-entry');

  await page.getByLabel(t('auth.code.label')).fill('000000');
  await page.getByRole('alert').waitFor();
  await capture('auth/code-entry-error');
});

captureInEachVariant('privacy notice', async ({ page, capture, t }) => {
  await openApp(page);
  await getButton(page, t('auth.notice.link')).click();
  await capture('auth/privacy-notice');
});

captureInLightVariant('language sheet', async ({ page, capture, t }) => {
  await openApp(page);
  await getButton(page, t('preferences.language')).click();
  await capture('auth/language-sheet');
});

captureInEachVariant('account sheets', async ({ page, capture, t }) => {
  await openApp(page, await signInAsTestLogin('resident'));
  await openTab(page, t('common.tabs.Profile'));
  await page.getByRole('button', { name: t('preferences.appearance') }).click();
  await capture('auth/appearance-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('auth.signOut.action')).click();
  await capture('auth/sign-out-sheet');
});

captureInLightVariant(
  'sign-in without a connection',
  async ({ page, capture, t }) => {
    await openApp(page);
    await page.getByRole('textbox').fill('0812 0000 0001');
    await page.context().setOffline(true);
    await getButton(page, t('auth.sendCode')).click();
    await page.getByRole('alert').waitFor();
    await capture('auth/sign-in-offline');
  },
);

captureInLightVariant(
  'sign-in with an invalid number',
  async ({ page, capture, t }) => {
    await openApp(page);
    await page.getByRole('textbox').fill('0812');
    await getButton(page, t('auth.sendCode')).click();
    await page.getByRole('alert').waitFor();
    await capture('auth/sign-in-invalid');
  },
);

captureInLightVariant('expired sign-in', async ({ page, capture, t }) => {
  const resident = await createResident();
  await failRequests(page, /^(GET \/me|POST \/auth\/refresh)$/, {
    status: 401,
    code: 'unauthorized',
  });
  await openApp(page, resident);
  await getVisibleText(page, t('auth.expired')).waitFor();
  await capture('auth/sign-in-expired');
});

captureInLightVariant(
  'account loading and failed',
  async ({ page, capture, t }) => {
    await failRequests(page, 'GET /me');
    const releaseRequests = await holdRequests(page, 'GET /me');
    await openApp(page, await createResident());
    await page.getByRole('progressbar').waitFor();
    await capture('auth/account-loading');

    releaseRequests();
    await getButton(page, t('common.retry')).waitFor();
    await capture('auth/account-error');
  },
);
