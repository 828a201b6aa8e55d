import { expect, test } from '@playwright/test';
import { createResident } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { getApplication } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { openDetail } from '../support/detail';
import { API_URL } from '../support/environment';
import { disableStartupRoute } from '../support/network';

test('a resident cannot read another resident’s application', async ({
  page,
}) => {
  const resident = await createResident();
  const ownApplication = await createApplicationInState(resident, 'Submitted');
  const otherApplication = await createApplicationInState(
    await createResident({ fullName: 'Wulan Sari' }),
    'Submitted',
  );
  await disableStartupRoute(page);
  // The app has no input for an ID, so the test substitutes it in the detail's request.
  await page.route(`${API_URL}/applications/${ownApplication.id}`, route =>
    route.continue({ url: `${API_URL}/applications/${otherApplication.id}` }),
  );
  await openApp(page, resident);

  await openDetail(page, ownApplication);

  await expect(getVisibleText(page, 'isn’t yours to open')).toBeVisible();
  await expect(page.getByText('Wulan Sari')).toHaveCount(0);
  await expect(getApplication(resident, otherApplication.id)).rejects.toThrow(
    'gave 404',
  );
});
