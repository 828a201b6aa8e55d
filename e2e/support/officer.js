import { expect } from '@playwright/test';
import { createStaffMember } from './api';
import { getButton, openApp } from './app';

/** Searches for `term` from the Queue, in either language. */
export async function searchQueue(page, term) {
  await getButton(page, /^(Search|Cari)$/).click();
  await page.getByRole('searchbox').fill(term);
}

/** Opens Review from the Queue. Search finds the application wherever it is in the shared queue. */
export async function openReview(page, { reference }) {
  await searchQueue(page, reference);
  await page.getByRole('button', { name: reference }).click();
  await page.getByRole('heading', { name: /^(History|Riwayat)$/ }).waitFor();
}

/** Opens Review as a new officer, and waits for its first thumbnail. */
export async function openAsOfficer(page, application) {
  await openApp(page, await createStaffMember());
  const imageResponse = page.waitForResponse(/\/attachments\/.*\/content/);
  await openReview(page, application);
  await (await imageResponse).finished();
}

/** Approves the application on screen, for the type's fee unless `fee` is given. */
export async function approveInReview(page, { fee } = {}) {
  await getButton(page, 'Approve').click();
  if (fee !== undefined)
    await page.getByRole('textbox', { name: 'Fee' }).fill(String(fee));
  await getButton(page, /^Approve (for|with)/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the items labelled `itemLabels` of the application on screen. */
export async function returnInReview(page, { itemLabels, note }) {
  await getButton(page, 'Return').click();
  for (const name of itemLabels)
    await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByLabel('Note to the resident').fill(note);
  await getButton(page, 'Return to resident').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
