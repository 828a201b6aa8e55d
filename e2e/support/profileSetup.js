import { en } from '../../src/i18n/en';
import { id } from '../../src/i18n/id';
import { buildApplicant } from '../../testkit/factories';

const translationsByLanguage = { en, id };

/** Fills the first setup step with the factory's applicant and `overrides`. */
export async function fillIdentityStep(page, overrides, language = 'en') {
  const applicant = buildApplicant(overrides);
  const labels = translationsByLanguage[language].domain.profileFields;
  for (const name of ['fullName', 'nik', 'kkNumber', 'birthDate']) {
    await page.getByLabel(labels[name]).fill(applicant[name]);
  }
}

/** Fills the second setup step, without a delivery address. */
export async function fillResidenceStep(page, overrides, language = 'en') {
  const applicant = buildApplicant({ phone: '0812 0000 0001', ...overrides });
  const labels = translationsByLanguage[language].domain.profileFields;
  const getField = name => page.getByLabel(labels[name], { exact: true });
  await getField('district').selectOption(applicant.district);
  await getField('village').selectOption(applicant.village);
  await getField('addressLine').fill(applicant.addressLine);
  await getField('phone').fill(applicant.phone);
}
