import { randomInt } from 'node:crypto';
import {
  createResident,
  generateEmail,
  signInAsTestLogin,
} from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { failRequests, holdRequests } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInEachVariant('sign-in', async ({ page, captureScreen, t }) => {
  await openApp(page);
  await getVisibleText(page, 'Sukamaju').waitFor();
  await page.getByRole('textbox').fill(`0812 0000 ${randomInt(1000, 9999)}`);
  await captureScreen('auth/sign-in');

  await getButton(page, t('auth.sendCode')).click();
  await page.getByLabel(t('auth.code.label')).fill('482');
  await captureScreen('auth/code-entry');

  await page.getByLabel(t('auth.code.label')).fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen('auth/code-entry-error');
});

captureInEachVariant(
  'sign-in by email',
  async ({ page, captureScreen, t, isSmall }) => {
    const prefix = isSmall ? 'nuraini.kusumawardhani.prawirodirjo.' : '';
    await openApp(page);
    await getVisibleText(page, 'Sukamaju').waitFor();
    await openTab(page, t('auth.methods.email'));
    await page.getByRole('textbox').fill(prefix + generateEmail());
    await captureScreen('auth/sign-in-email');

    await getButton(page, t('auth.sendCode')).click();
    await page.getByLabel(t('auth.code.label')).waitFor();
    await captureScreen('auth/code-entry-email');
  },
);

captureInLightVariant(
  'code entry states',
  async ({ page, captureScreen, t }) => {
    const codeInput = page.getByLabel(t('auth.code.label'));
    await openApp(page);
    await page.getByRole('textbox').fill(`0812 0001 ${randomInt(1000, 9999)}`);
    await getButton(page, t('auth.sendCode')).click();
    await codeInput.waitFor();
    await page.context().setOffline(true);
    await codeInput.fill('000000');
    await getVisibleText(page, 'Check your connection').waitFor();
    await captureScreen('auth/code-entry-offline');

    await page.context().setOffline(false);
    const releaseRequests = await holdRequests(page, 'POST /auth/verify');
    await getButton(page, t('auth.code.verify')).click();
    await captureScreen('auth/code-entry-verifying');

    releaseRequests();
    for (const digit of '12345') {
      await getVisibleText(page, t('errors.codes.invalid_code')).waitFor();
      await codeInput.fill(digit.repeat(6));
    }
    await getVisibleText(page, 'Too many wrong codes').waitFor();
    await captureScreen('auth/code-entry-locked');
  },
);

captureInEachVariant('privacy notice', async ({ page, captureScreen, t }) => {
  await openApp(page);
  await getButton(page, t('auth.notice.link')).click();
  await captureScreen('auth/privacy-notice');

  await getVisibleText(
    page,
    t('auth.notice.version', { version: '' }),
  ).scrollIntoViewIfNeeded();
  await captureScreen('auth/privacy-notice-office');
});

captureInEachVariant('language sheet', async ({ page, captureScreen, t }) => {
  await openApp(page);
  await getButton(page, t('preferences.language')).click();
  await captureScreen('auth/language-sheet');
});

captureInEachVariant('account sheets', async ({ page, captureScreen, t }) => {
  await openApp(page, await signInAsTestLogin('resident'));
  await openTab(page, t('common.tabs.Profile'));
  await page.getByRole('button', { name: t('preferences.appearance') }).click();
  await captureScreen('auth/appearance-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('auth.signOut.action')).click();
  await captureScreen('auth/sign-out-sheet');
});

captureInLightVariant(
  'sign-in without a connection',
  async ({ page, captureScreen, t }) => {
    await openApp(page);
    await page.getByRole('textbox').fill('0812 0000 0001');
    await page.context().setOffline(true);
    await getButton(page, t('auth.sendCode')).click();
    await page.getByRole('alert').waitFor();
    await captureScreen('auth/sign-in-offline');
  },
);

captureInLightVariant(
  'sign-in with an invalid number',
  async ({ page, captureScreen, t }) => {
    await openApp(page);
    await page.getByRole('textbox').fill('0812');
    await getButton(page, t('auth.sendCode')).click();
    await page.getByRole('alert').waitFor();
    await captureScreen('auth/sign-in-invalid');
  },
);

captureInLightVariant('expired sign-in', async ({ page, captureScreen, t }) => {
  const resident = await createResident();
  await failRequests(page, /^(GET \/me|POST \/auth\/refresh)$/, {
    status: 401,
    code: 'unauthorized',
  });
  await openApp(page, resident);
  await getVisibleText(page, t('auth.signOutReasons.expired')).waitFor();
  await captureScreen('auth/sign-in-expired');
});

captureInLightVariant(
  'account loading and failed',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'GET /me');
    const releaseRequests = await holdRequests(page, 'GET /me');
    await openApp(page, await createResident());
    await page.getByRole('progressbar').waitFor();
    await captureScreen('auth/account-loading');

    releaseRequests();
    await getButton(page, t('common.retry')).waitFor();
    await captureScreen('auth/account-error');

    await page.context().setOffline(true);
    await getButton(page, t('common.retry')).click();
    await getVisibleText(page, t('common.offlineTitle')).waitFor();
    await captureScreen('auth/account-offline');
  },
);
