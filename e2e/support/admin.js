import { signInAsTestLogin } from './api';
import { openApp, openTab } from './app';

export async function openSettings(page, user) {
  await openApp(page, user ?? (await signInAsTestLogin('administrator')));
  await openTab(page, /^(Settings|Pengaturan)$/);
}

/** Presses a row or card, whose accessible name also holds its subtitle. */
export async function pressRow(page, title) {
  await page.getByRole('button', { name: title }).first().click();
}
