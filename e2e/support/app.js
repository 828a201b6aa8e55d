import { API_PORT } from './environment';

/** Opens the app, signed in as `user` when one is given. */
export async function openApp(page, user, apiPort = API_PORT) {
  if (user) {
    await page.addInitScript(credentials => {
      // The script runs again on reload, and must not overwrite what the app has stored since.
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      localStorage.setItem(
        'lontar.credentials.v1',
        JSON.stringify(credentials),
      );
    }, user.credentials);
  }
  await page.goto(`/?apiPort=${apiPort}&testLogins=off`);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Earlier screens of a stack stay in the DOM, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}
