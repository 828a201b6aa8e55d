import { expect } from '@playwright/test';
import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { getApplication } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { getSlot, pickFile } from '../support/attachments';
import { openReview, returnInReview } from '../support/officer';
import { test } from '../support/officerPage';
import { openFix } from '../support/wizard';

function getFamilyCardId({ attachments }) {
  return attachments.find(({ kind }) => kind === 'familyCard').id;
}

test('the resident sees only the returned attachment, replaces it and resubmits', async ({
  officerPage,
  page,
}) => {
  const note = 'The bottom of the page is cut off.';
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Submitted');
  await openReview(officerPage, application);
  await returnInReview(officerPage, { itemLabels: ['Family card'], note });

  await openApp(page, resident);
  await openFix(page);
  await expect(getVisibleText(page, note)).toBeVisible();
  await expect(page.getByRole('group')).toHaveCount(1);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await pickFile(getSlot(page, 'Family card'));
  await getButton(page, 'Resubmit').click();

  await expect(getVisibleText(page, 'Resubmitted').first()).toBeVisible();
  const storedApplication = await getApplication(resident, application.id);
  expect(storedApplication.state).toBe('Resubmitted');
  expect(getFamilyCardId(storedApplication)).not.toBe(
    getFamilyCardId(application),
  );
});

test('a corrected district reaches the application with its village', async ({
  page,
}) => {
  const resident = await createResident();
  const { id } = await createApplicationInState(resident, 'Returned', {
    returnedItems: ['profile:district'],
  });
  await openApp(page, resident);
  await openFix(page);

  await page.getByLabel('District', { exact: true }).selectOption('Berbah');
  await page.getByLabel('Village', { exact: true }).selectOption('Jogotirto');
  await getButton(page, 'Resubmit').click();

  await getVisibleText(page, 'Resubmitted').first().waitFor();
  expect(await getApplication(resident, id)).toMatchObject({
    applicant: { district: 'Berbah', village: 'Jogotirto' },
  });
});
