import { expect, test } from '@playwright/test';
import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { getDocumentType } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { getSlot, pickFile } from '../support/attachments';
import {
  chooseType,
  fillIdentityCardForm,
  submitSummary,
} from '../support/wizard';

const SLOT_LABELS = ['Family card', 'Selfie with the family card'];

async function openAttachmentsStep(page) {
  const resident = await createResident();
  await openApp(page, resident);
  await fillIdentityCardForm(page);
  return resident;
}

test('the Attach step has one slot for each required attachment', async ({
  page,
}) => {
  const resident = await openAttachmentsStep(page);
  const { requiredAttachments } = await getDocumentType(resident, 'KTP');
  const requiredLabels = requiredAttachments
    .filter(({ reasons }) => reasons.length === 0 || reasons.includes('new'))
    .map(({ label }) => label.en);

  expect(requiredLabels).toEqual(SLOT_LABELS);
  await expect(page.getByRole('group')).toHaveCount(SLOT_LABELS.length);
  await expect(page.getByRole('group')).toContainText(SLOT_LABELS);
});

test('a 6 MB file shows the size error and leaves the slot empty', async ({
  page,
}) => {
  await openAttachmentsStep(page);
  const slot = getSlot(page, 'Family card');

  await pickFile(slot, {
    sourceName: /^PDF/,
    file: {
      name: 'family-card.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(6 * 1024 * 1024, '%PDF-1.7\n'),
    },
  });

  await expect(slot).toContainText('File must be JPEG, PNG or PDF under 5 MB');
  await expect(getVisibleText(page, '0 of 2 added')).toBeVisible();
  await expect(getButton(page, '2 documents to go')).toBeDisabled();
});

test('submitting leads to the application and its reference', async ({
  page,
}) => {
  await openAttachmentsStep(page);
  for (const label of SLOT_LABELS) await pickFile(getSlot(page, label));
  await getButton(page, 'Continue').click();

  await submitSummary(page);

  await expect(getVisibleText(page, /KTP-\d{2}-\d{5}/).first()).toBeVisible();
});

test('an open application blocks another of the same type', async ({
  page,
}) => {
  const resident = await createResident();
  const { reference } = await createApplicationInState(resident, 'Submitted');
  await openApp(page, resident);
  await getVisibleText(page, reference).waitFor();

  await chooseType(page, 'Identity card (KTP)');

  await expect(page.getByRole('dialog')).toContainText(
    'open application exists',
  );
  await expect(page.getByText('Step 1 of 4')).toHaveCount(0);
});
