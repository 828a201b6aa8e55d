import { expect } from '@playwright/test';
import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { getApplication } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { choosePickup } from '../support/detail';
import { capturePickupQrCode, scanImage } from '../support/handover';
import { openReview } from '../support/officer';
import { test } from '../support/officerPage';

test('the QR code on the resident’s screen collects a printed document once', async ({
  officerPage,
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Paid');
  await openApp(page, resident);
  await openTab(page, 'Applications');
  await getButton(page, /^Identity card/).click();
  await choosePickup(page);

  await openReview(officerPage, application);
  await getButton(officerPage, 'Mark printed').click();
  await getButton(officerPage, 'Yes, it’s printed').click();
  const qrCodeImage = await capturePickupQrCode(page);

  await getButton(officerPage, 'Scan pickup code').click();
  await scanImage(officerPage, qrCodeImage);
  await expect(officerPage.getByRole('dialog')).toContainText(
    application.reference,
  );
  await getButton(officerPage, 'Confirm handover').click();
  await expect(getVisibleText(page, 'Document collected')).toBeVisible();
  expect(await getApplication(resident, application.id)).toMatchObject({
    state: 'Collected',
  });

  // A restarted scanner reads the same code at once; a running one waits for it to leave the view.
  await getButton(officerPage, 'Scan another').click();
  await openTab(officerPage, 'Queue');
  await openTab(officerPage, 'Handover');
  await scanImage(officerPage, qrCodeImage);
  await expect(getVisibleText(officerPage, 'already used')).toBeVisible();
});

test('a typed code hands a document to someone else, whose name is recorded', async ({
  page,
}) => {
  const resident = await createResident();
  const { id, pickupCode } = await createApplicationInState(
    resident,
    'ReadyForPickup',
  );
  await openApp(page, await createStaffMember());
  await openTab(page, 'Handover');

  await getButton(page, 'Type the code').click();
  await page.getByLabel('Pickup code').fill(pickupCode.toLowerCase());
  await getButton(page, 'Check code').click();
  await page.getByLabel('Someone else is collecting it').click();
  await page.getByLabel('Collector’s name').fill('Joko Rahma');
  await getButton(page, 'Confirm handover').click();

  await expect(getVisibleText(page, 'Handover complete')).toBeVisible();
  expect(await getApplication(resident, id)).toMatchObject({
    state: 'Collected',
    collectedBy: 'Joko Rahma',
  });
});

test('an officer dispatches a delivery, corrects its tracking number and marks it Delivered', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Printed');
  await openApp(page, await createStaffMember());
  await openReview(page, application);
  await getButton(page, 'Open delivery').click();
  await expect(getVisibleText(page, 'RT 03 RW 05')).toBeVisible();

  const trackingField = page.getByRole('textbox', { name: 'Tracking number' });
  await page.getByRole('radio', { name: 'Pos Indonesia' }).click();
  await trackingField.fill('P2701080000001');
  await getButton(page, 'Mark dispatched').click();
  await getButton(page, 'Edit').click();
  await trackingField.fill('P2701080000002');
  await getButton(page, 'Save correction').click();
  await getButton(page, 'Mark delivered').click();
  await getButton(page, 'Yes, it’s delivered').click();

  await expect(getVisibleText(page, 'Delivery complete')).toBeVisible();
  expect(await getApplication(resident, application.id)).toMatchObject({
    state: 'Delivered',
    courier: 'Pos Indonesia',
    trackingNo: 'P2701080000002',
  });
});
