import { getButton, openTab } from './app';
import { getTranslator } from './translations';

/** Presses the card of the type named `typeName` on the Apply tab. */
export async function chooseType(page, typeName, language = 'en') {
  const t = getTranslator(language);
  await openTab(page, t('common.tabs.Apply'));
  await page
    .getByRole('button')
    .filter({ has: page.getByText(typeName, { exact: true }) })
    .click();
}

/** Starts a new identity card application and continues to its Attach step. */
export async function fillIdentityCardForm(page) {
  await chooseType(page, 'Identity card (KTP)');
  await page.getByRole('radio', { name: 'New document' }).click();
  await getButton(page, 'Continue').click();
  await page.getByLabel('Place of birth').fill('Sukamaju');
  await page.getByLabel('Marital status').selectOption({ label: 'Married' });
  await page.getByLabel('Occupation').fill('Guru');
  await getButton(page, 'Continue').click();
}

/** Accepts the consent on the summary step and submits. */
export async function submitSummary(page) {
  await page.getByRole('checkbox').click();
  await getButton(page, 'Submit application').click();
}

export async function resumeDraft(page, typeName, language = 'en') {
  const t = getTranslator(language);
  await chooseType(page, typeName, language);
  await getButton(page, t('apply.existingDraft.open')).click();
}

export async function openDrafts(page, language = 'en') {
  const t = getTranslator(language);
  await openTab(page, t('common.tabs.Profile'));
  await page.getByRole('button', { name: /^Draf/ }).click();
}

/** Opens Fix from the banner on Home. */
export async function openFix(page, language = 'en') {
  const t = getTranslator(language);
  await page.getByRole('button', { name: /^(Fix|Perbaiki)/ }).click();
  await getButton(page, t('apply.fix.resubmit')).waitFor();
}
