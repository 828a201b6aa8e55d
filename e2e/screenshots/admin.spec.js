import { openSettings, pressRow } from '../support/admin';
import { createStaffMember } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { rewriteResponses } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const LONG_NAME = 'Raden Ayu Kusumawardhani Prameswari, S.Sos.';

captureInEachVariant('settings', async ({ page, capture, t }) => {
  await openSettings(page);
  await getVisibleText(page, 'Sukamaju').waitFor();
  await capture('admin/settings');

  await pressRow(page, t('admin.office.title'));
  await capture('admin/office');

  await getButton(page, t('admin.holidays.add')).scrollIntoViewIfNeeded();
  await capture('admin/office-holidays');

  await pressRow(page, '08:00');
  await capture('admin/office-hours-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('admin.holidays.add')).click();
  await capture('admin/office-holiday-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('admin.office.editDetails')).click();
  await capture('admin/office-details');

  await page.getByLabel(t('admin.office.email')).scrollIntoViewIfNeeded();
  await capture('admin/office-contact');
});

captureInEachVariant('officer settings', async ({ page, capture, isSmall }) => {
  await openSettings(
    page,
    await createStaffMember(isSmall && { fullName: LONG_NAME }),
  );
  await getVisibleText(page, 'Sukamaju').waitFor();
  await capture('admin/settings-officer');
});

captureInEachVariant('unconfigured office', async ({ page, capture, t }) => {
  await rewriteResponses(page, 'GET /office', office => ({
    ...office,
    address: '',
  }));
  await rewriteResponses(page, 'GET /office/status', status => ({
    ...status,
    staffCount: 1,
  }));
  await rewriteResponses(page, 'GET /staff', ({ items }) => ({
    items: items.filter(({ role }) => role === 'admin').slice(0, 1),
  }));
  await openSettings(page);
  await getVisibleText(page, t('admin.setup.steps.staff.title')).waitFor();
  await capture('admin/settings-setup');

  await pressRow(page, t('admin.office.title'));
  await capture('admin/office-empty');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('admin.staff.title')).click();
  await capture('admin/staff-empty');

  await pressRow(page, t('admin.staff.adminChip'));
  await capture('admin/staff-last-administrator');
});

captureInEachVariant('staff', async ({ page, capture, t, isSmall }) => {
  const fullName = isSmall ? LONG_NAME : 'Wahyu Nugroho';
  const { identifier } = await createStaffMember({ fullName });
  // Other tests add staff to the same database.
  await rewriteResponses(page, 'GET /staff', ({ items }) => ({
    items: items.filter(
      member =>
        member.identifier === identifier || member.identifier.endsWith('.test'),
    ),
  }));
  await openSettings(page);
  await getButton(page, t('admin.staff.title')).click();
  await pressRow(page, identifier);
  await capture('admin/staff-member');

  await page.getByRole('radio', { name: t('domain.roles.admin') }).click();
  await capture('admin/staff-role-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('admin.staff.deactivate')).click();
  await capture('admin/staff-deactivate-sheet');

  await getButton(page, t('admin.staff.changes.deactivate.confirm')).click();
  await getButton(page, t('admin.staff.reactivate')).waitFor();
  await getButton(page, t('common.back')).click();
  await getVisibleText(
    page,
    t('admin.staff.changes.deactivate.result'),
  ).waitFor({ state: 'hidden' });
  await capture('admin/staff');

  await getButton(page, t('admin.staff.add')).click();
  await capture('admin/staff-add');
});

captureInLightVariant('holiday removal', async ({ page, capture, t }) => {
  await rewriteResponses(page, 'GET /office', office => ({
    ...office,
    holidays: [{ date: '2099-08-17', name: 'Hari Kemerdekaan' }],
  }));
  await openSettings(page);
  await pressRow(page, t('admin.office.title'));
  await getButton(page, 'Remove Hari Kemerdekaan').click();
  await capture('admin/office-holiday-removal-sheet');
});
