import { buildApplicant } from '../../testkit/factories';
import { getLatestCode } from './api';
import { getButton, openApp, openTab } from './app';
import { getTranslator } from './translations';

function getFieldLabel(name, language) {
  const t = getTranslator(language);
  return t(`domain.profileFields.${name}`);
}

/** Fills the first setup step with the factory's applicant and `overrides`. */
export async function fillIdentityStep(page, overrides, language = 'en') {
  const applicant = buildApplicant(overrides);
  for (const name of ['fullName', 'nik', 'kkNumber', 'birthDate']) {
    await page.getByLabel(getFieldLabel(name, language)).fill(applicant[name]);
  }
}

/** Fills the second setup step, without a delivery address. */
export async function fillResidenceStep(page, overrides, language = 'en') {
  const applicant = buildApplicant({ phone: '0812 0000 0001', ...overrides });
  const getField = name =>
    page.getByLabel(getFieldLabel(name, language), { exact: true });
  await getField('district').selectOption(applicant.district);
  await getField('village').selectOption(applicant.village);
  await getField('addressLine').fill(applicant.addressLine);
  await getField('phone').fill(applicant.phone);
}

export async function signInByEmail(page, email, apiPort) {
  await openApp(page, undefined, apiPort);
  await openTab(page, 'Email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page
    .getByLabel('6-digit code')
    .fill(await getLatestCode(email, apiPort));
}

export async function fillSetupSteps(page, identityOverrides) {
  await fillIdentityStep(page, identityOverrides);
  await getButton(page, 'Continue').click();
  await fillResidenceStep(page);
}
