import { openApp } from './app';

/** Opens the app as `resident` and presses the Profile tab's row or button `name`. */
export async function openProfileItem(page, resident, name) {
  await openApp(page, resident);
  await page.getByRole('tab', { name: /^Profile?$/ }).click();
  await page.getByRole('button', { name }).click();
}
