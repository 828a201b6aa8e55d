import { getButton } from './app';

/** Opens an application's detail from its card on Home. */
export async function openDetail(page, { formData, reference }) {
  await page
    .getByRole('button', { name: formData.childName ?? reference })
    .click();
}

/** Chooses pickup from Application detail. */
export async function choosePickup(page) {
  await getButton(page, 'Choose pickup or delivery').click();
  await page.getByRole('radio', { name: 'Pick up at the office' }).click();
  await getButton(page, 'Continue').click();
}
