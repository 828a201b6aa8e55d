import { expect } from '@playwright/test';
import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { getApplication } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { openDetail } from '../support/detail';
import { approveInReview, openReview } from '../support/officer';
import { test } from '../support/officerPage';
import { completeCheckout, openCheckout } from '../support/payments';

/** Opens Payment for a new resident. Returns a function that reads the application from the server. */
async function openPayment(page) {
  const resident = await createResident();
  const application = await createApplicationInState(
    resident,
    'AwaitingPayment',
  );
  await openApp(page, resident);
  await openDetail(page, application);
  await getButton(page, 'Pay Rp25.000').click();
  return () => getApplication(resident, application.id);
}

test('approval with a fee of 0 moves to Paid without a payment screen', async ({
  officerPage,
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Submitted');
  await openApp(page, resident);
  await openDetail(page, application);
  await openReview(officerPage, application);

  await approveInReview(officerPage, { fee: 0 });

  await expect(getButton(page, 'Choose pickup or delivery')).toBeVisible();
  await expect(getButton(page, /^Pay/)).toHaveCount(0);
  expect(await getApplication(resident, application.id)).toMatchObject({
    state: 'Paid',
    fee: 0,
    payments: [],
  });
});

test('a completed payment moves the application to Paid', async ({ page }) => {
  const readApplication = await openPayment(page);

  await completeCheckout(page, 'Pay');

  await expect(getVisibleText(page, 'Payment received.')).toBeVisible();
  expect(await readApplication()).toMatchObject({
    state: 'Paid',
    payments: [{ status: 'paid', amount: 25000 }],
  });
});

test('a cancelled payment keeps AwaitingPayment and Pay', async ({ page }) => {
  const readApplication = await openPayment(page);

  await completeCheckout(page, 'Cancel');

  await expect(getVisibleText(page, 'Payment cancelled.')).toBeVisible();
  await expect(getButton(page, 'Pay Rp25.000')).toBeEnabled();
  expect((await readApplication()).state).toBe('AwaitingPayment');
});

test('paying after a closed checkout reopens the same charge', async ({
  page,
}) => {
  const readApplication = await openPayment(page);
  await (await openCheckout(page)).close();
  await getVisibleText(page, 'Payment pending.').waitFor();

  await getButton(page, 'Continue to pay Rp25.000').click();
  await completeCheckout(page, 'Pay');

  await expect(getVisibleText(page, 'Payment received.')).toBeVisible();
  expect((await readApplication()).payments).toHaveLength(1);
});
