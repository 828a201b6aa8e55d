import { openSettings, pressRow } from '../support/admin';
import { createStaffMember } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { LONG_NAME } from '../support/longName';
import { rewriteResponses } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInEachVariant('settings', async ({ page, captureScreen, t }) => {
  await openSettings(page);
  await getVisibleText(page, 'Sukamaju').waitFor();
  await captureScreen('admin/settings');

  await pressRow(page, t('admin.office.title'));
  await captureScreen('admin/office');

  await getButton(page, t('admin.holidays.add')).scrollIntoViewIfNeeded();
  await captureScreen('admin/office-holidays');

  await pressRow(page, '08:00');
  await captureScreen('admin/office-hours-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('admin.holidays.add')).click();
  await captureScreen('admin/office-holiday-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('admin.office.editDetails')).click();
  await captureScreen('admin/office-details');

  await page.getByLabel(t('admin.office.email')).scrollIntoViewIfNeeded();
  await captureScreen('admin/office-contact');
});

captureInEachVariant(
  'officer settings',
  async ({ page, captureScreen, isSmall }) => {
    await openSettings(
      page,
      await createStaffMember(isSmall && { fullName: LONG_NAME }),
    );
    await getVisibleText(page, 'Sukamaju').waitFor();
    await captureScreen('admin/settings-officer');
  },
);

captureInEachVariant(
  'unconfigured office',
  async ({ page, captureScreen, t }) => {
    await rewriteResponses(page, 'GET /office/status', status => ({
      ...status,
      office: { ...status.office, address: '' },
      staffCount: 1,
    }));
    await rewriteResponses(page, 'GET /staff', ({ items }) => ({
      items: items.filter(({ role }) => role === 'admin').slice(0, 1),
    }));
    await openSettings(page);
    await getVisibleText(page, t('admin.setup.steps.staff.title')).waitFor();
    await captureScreen('admin/settings-setup');

    await pressRow(page, t('admin.office.title'));
    await captureScreen('admin/office-empty');

    await getButton(page, t('common.back')).click();
    await getButton(page, t('admin.staff.title')).click();
    await getVisibleText(page, t('admin.staff.emptyTitle')).waitFor();
    await captureScreen('admin/staff-empty');

    await pressRow(page, t('admin.staff.adminChip'));
    await captureScreen('admin/staff-last-administrator');
  },
);

captureInEachVariant('staff', async ({ page, captureScreen, t, isSmall }) => {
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
  await captureScreen('admin/staff-member');

  await page.getByRole('radio', { name: t('domain.roles.admin') }).click();
  await captureScreen('admin/staff-role-sheet');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('admin.staff.deactivate')).click();
  await captureScreen('admin/staff-deactivate-sheet');

  await getButton(page, t('admin.staff.changes.deactivate.confirm')).click();
  await getButton(page, t('admin.staff.reactivate')).waitFor();
  await getButton(page, t('common.back')).click();
  await getVisibleText(
    page,
    t('admin.staff.changes.deactivate.result'),
  ).waitFor({ state: 'hidden' });
  await captureScreen('admin/staff');

  await getButton(page, t('admin.staff.add')).click();
  await captureScreen('admin/staff-add');
});

captureInLightVariant('holiday removal', async ({ page, captureScreen, t }) => {
  await rewriteResponses(page, 'GET /office/status', status => ({
    ...status,
    office: {
      ...status.office,
      holidays: [{ date: '2099-08-17', name: 'Hari Kemerdekaan' }],
    },
  }));
  await openSettings(page);
  await pressRow(page, t('admin.office.title'));
  await getButton(page, 'Remove Hari Kemerdekaan').click();
  await captureScreen('admin/office-holiday-removal-sheet');
});
