import { openSettings, pressRow } from '../support/admin';
import { getButton, getVisibleText } from '../support/app';
import { rewriteResponses } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInLightVariant(
  'staff form errors',
  async ({ page, captureScreen, t }) => {
    await openSettings(page);
    await getButton(page, t('admin.staff.title')).click();
    await getButton(page, t('admin.staff.add')).click();
    await page
      .getByLabel(t('domain.profileFields.fullName'))
      .fill('Wahyu Nugroho');
    await page
      .getByLabel(t('admin.staff.identifiers.any.label'))
      .fill('wahyu@');
    await getButton(page, t('admin.staff.create')).click();
    await getVisibleText(
      page,
      t('admin.staff.identifiers.any.invalid'),
    ).waitFor();
    await captureScreen('admin/staff-add-errors');

    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('admin/staff-add-offline');
  },
);

captureInEachVariant(
  'staff reactivation',
  async ({ page, captureScreen, t }) => {
    await rewriteResponses(page, 'GET /staff', ({ items }) => ({
      items: items.map(member => ({
        ...member,
        active: member.role === 'admin',
      })),
    }));
    await openSettings(page);
    await getButton(page, t('admin.staff.title')).click();
    await pressRow(page, 'Budi Santoso');
    await captureScreen('admin/staff-member-deactivated');

    await getButton(page, t('admin.staff.reactivate')).click();
    await captureScreen('admin/staff-reactivate-sheet');
  },
);

captureInLightVariant('first holiday', async ({ page, captureScreen, t }) => {
  await rewriteResponses(page, 'GET /office/status', status => ({
    ...status,
    office: { ...status.office, holidays: [] },
  }));
  await openSettings(page);
  await pressRow(page, t('admin.office.title'));
  await getButton(page, t('admin.holidays.add')).scrollIntoViewIfNeeded();
  await getVisibleText(page, t('admin.holidays.empty')).waitFor();
  await captureScreen('admin/office-holidays-empty');

  await getButton(page, t('admin.holidays.add')).click();
  await getButton(page, t('common.save')).click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen('admin/office-holiday-sheet-errors');
});

captureInLightVariant(
  'settings offline',
  async ({ page, captureScreen, t }) => {
    await openSettings(page);
    await getVisibleText(page, 'Sukamaju').waitFor();
    await page.context().setOffline(true);
    await page
      .getByRole('status')
      .getByText(t('common.offlineBannerReadOnly'))
      .waitFor();
    await captureScreen('admin/settings-offline');
  },
);
