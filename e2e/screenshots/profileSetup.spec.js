import { generateEmail, signIn } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { LONG_NAME } from '../support/longName';
import { failRequests, holdRequests } from '../support/network';
import { fillIdentityStep, fillResidenceStep } from '../support/profileSetup';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

async function openResidenceStep(page) {
  await openApp(page, await signIn(generateEmail()));
  await fillIdentityStep(page);
  await getButton(page, 'Continue').click();
}

captureInEachVariant(
  'profile setup',
  async ({ page, captureScreen, t, language, isSmall }) => {
    const getOption = name =>
      page.getByRole('radio', {
        name: t(`profile.setup.deliveryOptions.${name}.title`),
      });
    const fullName = isSmall ? LONG_NAME : 'Siti Rahma';
    await openApp(page, await signIn(generateEmail()));
    await fillIdentityStep(
      page,
      { fullName, nik: '340407520390900' },
      language,
    );
    await getButton(page, t('common.continue')).click();
    await page.getByRole('alert').waitFor();
    await captureScreen('profile/setup-identity-error');

    await fillIdentityStep(
      page,
      { fullName, birthDate: '1990-03-21' },
      language,
    );
    await page.getByRole('status').scrollIntoViewIfNeeded();
    await captureScreen('profile/setup-birth-date-hint');

    await getButton(page, t('common.continue')).click();
    await fillResidenceStep(page, {}, language);
    await captureScreen('profile/setup-residence');

    await getOption('home').click();
    await getOption('other').scrollIntoViewIfNeeded();
    await captureScreen('profile/setup-delivery-home');

    await getOption('other').click();
    await page.getByLabel(t('profile.address.line')).scrollIntoViewIfNeeded();
    await captureScreen('profile/setup-delivery-other');
  },
);

captureInLightVariant(
  'profile setup failures',
  async ({ page, captureScreen, t }) => {
    const releaseRegions = await holdRequests(page, 'GET /regions');
    await openResidenceStep(page);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen('profile/setup-loading');

    releaseRegions();
    await fillResidenceStep(page, { phone: '0812' });
    await getButton(page, 'Save profile').click();
    await getVisibleText(page, t('errors.fields.invalid_phone')).waitFor();
    await captureScreen('profile/setup-phone-error');

    await fillResidenceStep(page);
    await failRequests(page, 'PUT /me');
    await getButton(page, 'Save profile').click();
    await getVisibleText(page, t('errors.codes.service_unavailable')).waitFor();
    await captureScreen('profile/setup-error');

    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('profile/setup-offline');
  },
);

captureInLightVariant(
  'profile setup without regions',
  async ({ page, captureScreen, t }) => {
    await page.route(`${API_URL}/regions`, route =>
      route.fulfill({ json: { items: [] } }),
    );
    await openResidenceStep(page);
    await getVisibleText(page, t('profile.noRegions.title')).waitFor();
    await captureScreen('profile/setup-no-regions');
  },
);

captureInLightVariant(
  'profile setup with failing regions',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'GET /regions');
    await openResidenceStep(page);
    await getButton(page, t('common.retry')).waitFor();
    await captureScreen('profile/setup-regions-error');
  },
);

captureInEachVariant(
  'leaving profile setup',
  async ({ page, captureScreen, t }) => {
    await openApp(page, await signIn(generateEmail()));
    await getButton(page, t('common.continue')).waitFor();
    await captureScreen('profile/setup-identity');

    await getButton(page, t('common.close')).click();
    await captureScreen('profile/setup-leave-sheet');

    await page
      .getByRole('button', { name: t('privacy.deletion.title') })
      .click();
    await getButton(page, t('privacy.deletion.action')).waitFor();
    await captureScreen('privacy/delete-new-account');
  },
);

captureInLightVariant(
  'deletion failures without a profile',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'DELETE /me');
    await openApp(page, await signIn(generateEmail()));
    await getButton(page, t('common.close')).click();
    await page
      .getByRole('button', { name: t('privacy.deletion.title') })
      .click();
    await getButton(page, t('privacy.deletion.action')).click();
    await getButton(page, t('privacy.deletion.confirm')).click();
    await getVisibleText(page, t('errors.codes.service_unavailable')).waitFor();
    await captureScreen('privacy/delete-sheet-error');

    await getButton(page, t('privacy.deletion.keep')).click();
    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('privacy/delete-new-account-offline');
  },
);
