import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openSettings, pressRow } from '../support/admin';
import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { getApplication, performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { rewriteResponses } from '../support/network';
import { settleCharge } from '../support/payments';

test('a deactivated officer’s next request fails', async ({ page }) => {
  const officer = await createStaffMember();
  await openSettings(page);
  await getButton(page, 'Staff').click();
  await pressRow(page, officer.identifier);

  await getButton(page, 'Deactivate account').click();
  await getButton(page, 'Deactivate').click();

  await expect(getButton(page, 'Reactivate account')).toBeVisible();
  await expect(officer.send('GET', '/me')).rejects.toThrow('gave 401');
});

test('a type cannot take the name of another', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Document types').click();
  await getButton(page, 'New document type').click();

  await page.getByLabel('Name in Indonesian').fill(' akta  KELAHIRAN ');
  await getButton(page, 'Save').click();

  await expect(
    getVisibleText(page, 'Another document type has this name.'),
  ).toBeVisible();
});

test('the office report exports a workbook', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Office report').click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export spreadsheet').click();

  const download = await downloadEvent;
  const archive = await readFile(await download.path(), 'latin1');
  expect(archive).toContain('xl/workbook.xml');
});

test('a payment that settles after a cancellation is marked refunded', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(
    resident,
    'AwaitingPayment',
  );
  const payment = await performAction(resident, application, 'payments');
  await performAction(resident, application, 'cancel');
  await settleCharge(resident, payment, 'paid');
  // The list also holds the refunds of the sample data and of parallel tests.
  await rewriteResponses(page, 'GET /refunds', ({ items }) => ({
    items: items.filter(refund => refund.payment.id === payment.id),
  }));
  await openSettings(page);
  await pressRow(page, 'Refunds');

  await getButton(page, 'Mark refunded').click();
  await page.getByLabel('Note').fill('Bank transfer');
  await getButton(page, 'Record refund').click();

  await expect(getVisibleText(page, 'No refunds due')).toBeVisible();
  const { payments } = await getApplication(resident, application.id);
  expect(payments).toMatchObject([
    { status: 'refunded', refundNote: 'Bank transfer' },
  ]);
});
