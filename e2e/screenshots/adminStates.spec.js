import { openSettings, pressRow } from '../support/admin';
import { getButton, getVisibleText } from '../support/app';
import { failRequests, holdRequests } from '../support/network';
import { captureInLightVariant } from '../support/screenshots';

const screens = [
  {
    name: 'admin/types',
    titleKey: 'admin.types.title',
    route: 'GET /document-types',
  },
  { name: 'admin/staff', titleKey: 'admin.staff.title', route: 'GET /staff' },
  {
    name: 'admin/office',
    titleKey: 'admin.office.title',
    route: /^GET \/office(\/status)?$/,
  },
  {
    name: 'report/report',
    titleKey: 'report.title',
    route: 'GET /reports/office',
  },
  {
    name: 'report/refunds',
    titleKey: 'report.refunds.title',
    route: 'GET /refunds',
  },
];

for (const { name, titleKey, route } of screens) {
  captureInLightVariant(
    `${name} states`,
    async ({ page, captureScreen, t }) => {
      await failRequests(page, route);
      const releaseRequests = await holdRequests(page, route);
      await openSettings(page);
      await pressRow(page, t(titleKey));
      await page.getByRole('progressbar').waitFor();
      await captureScreen(`${name}-loading`);

      releaseRequests();
      await getButton(page, t('common.retry')).waitFor();
      await captureScreen(`${name}-error`);

      await page.context().setOffline(true);
      await getButton(page, t('common.retry')).click();
      await getVisibleText(page, t('common.offlineTitle')).waitFor();
      await captureScreen(`${name}-offline`);
    },
  );
}
