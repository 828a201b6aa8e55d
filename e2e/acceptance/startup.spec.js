import { expect, test } from '@playwright/test';
import { createResident } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { API_URL } from '../support/environment';

test('Home shows a change made while the startup response was in transit', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Submitted');
  await page.route(`${API_URL}/startup`, async route => {
    const response = await route.fetch();
    await performAction(resident, application, 'cancel');
    await route.fulfill({ response });
  });

  await openApp(page, resident);

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});
