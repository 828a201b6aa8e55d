import { expect } from '@playwright/test';
import { generateEmail } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { getSlot, pickFile } from '../support/attachments';
import { approveInReview, openReview } from '../support/officer';
import { test } from '../support/officerPage';
import { completeCheckout } from '../support/payments';
import { fillSetupSteps, signInByEmail } from '../support/profileSetup';
import { fillIdentityCardForm, submitSummary } from '../support/wizard';

test('a new resident registers, applies, is approved and pays', async ({
  officerPage,
  page,
}) => {
  await test.step('sign in by code and set up a profile', async () => {
    await signInByEmail(page, generateEmail());
    await fillSetupSteps(page);
    await getButton(page, 'Save profile').click();
    await expect(getVisibleText(page, 'No applications yet')).toBeVisible();
  });

  await test.step('apply for an identity card with attachments', async () => {
    await fillIdentityCardForm(page);
    await pickFile(getSlot(page, 'Family card'));
    await pickFile(getSlot(page, 'Selfie with the family card'));
    await getButton(page, 'Continue').click();
    await submitSummary(page);
    await expect(getVisibleText(page, 'Application submitted')).toBeVisible();
  });

  await test.step('see the officer’s approval arrive live', async () => {
    const reference = await getVisibleText(page, /^KTP-\d{2}-\d{5}$/)
      .first()
      .textContent();
    await openReview(officerPage, { reference });
    await approveInReview(officerPage);
    await expect(getVisibleText(page, 'Approved. Time to pay')).toBeVisible();
  });

  await test.step('pay the fee', async () => {
    await getButton(page, 'Pay Rp25.000').click();
    await completeCheckout(page, 'Pay');
    await expect(getVisibleText(page, 'Payment received.')).toBeVisible();
    await expect(getButton(page, 'Choose pickup or delivery')).toBeEnabled();
  });
});
