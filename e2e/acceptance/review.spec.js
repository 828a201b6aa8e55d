import { expect } from '@playwright/test';
import { createResident, createStaffMember } from '../support/api';
import { getButton, openApp } from '../support/app';
import { getApplication, performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { holdRequests } from '../support/network';
import { openReview, searchQueue } from '../support/officer';
import { test } from '../support/officerPage';

const apostropheCases = [
  { fullName: "Nur'aini Contoh", term: 'nur’aini' },
  { fullName: 'Nur’aini Contoh', term: "nur'aini" },
];

for (const { fullName, term } of apostropheCases) {
  test(`searching for ${term} finds ${fullName}, spelled as entered`, async ({
    page,
  }) => {
    const resident = await createResident({ fullName });
    const { reference } = await createApplicationInState(resident, 'Submitted');
    await openApp(page, await createStaffMember());

    await searchQueue(page, term);

    await expect(page.getByRole('button', { name: reference })).toContainText(
      fullName,
    );
  });
}

test('a rejection that loses to an approval shows the current state and keeps its note', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Submitted');
  const colleague = await createStaffMember({ fullName: 'Rina Wijaya' });
  await openApp(page, await createStaffMember());
  await openReview(page, application);
  const releaseRequests = await holdRequests(page, /^POST .*\/reject$/);
  await getButton(page, 'Reject').click();
  const reasonField = page.getByLabel('Reason, shown to the resident');
  await reasonField.fill('Registered in another regency.');

  await getButton(page, 'Reject application').click();
  await performAction(colleague, application, 'approve', {
    expectedVersion: application.version,
  });
  releaseRequests();

  await expect(page.getByRole('alert')).toHaveText(
    /Rina Wijaya changed this.*“Awaiting payment”/,
  );
  await expect(reasonField).toHaveValue('Registered in another regency.');
  expect(await getApplication(resident, application.id)).toMatchObject({
    state: 'AwaitingPayment',
  });
});

test('a colleague sees who is reviewing until that officer leaves', async ({
  officerPage: colleaguePage,
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Submitted');
  await searchQueue(colleaguePage, application.reference);
  const row = colleaguePage.getByRole('button', {
    name: application.reference,
  });
  await openApp(page, await createStaffMember({ fullName: 'Rina Wijaya' }));

  await openReview(page, application);
  await expect(row).toContainText('Rina Wijaya is reviewing');

  await getButton(page, 'Back').click();
  await expect(row).not.toContainText('Rina Wijaya is reviewing');
});

test('two presses approve an application and open the next one', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Submitted');
  // Guarantees a next application, whatever parallel tests have leased.
  await createApplicationInState(resident, 'Submitted', { code: 'KK' });
  await openApp(page, await createStaffMember());
  await openReview(page, application);

  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve for Rp25.000').click();

  await expect(getButton(page, /^Copy Reference number/)).not.toContainText(
    application.reference,
  );
  await expect(getButton(page, 'Approve')).toBeEnabled();
  expect(await getApplication(resident, application.id)).toMatchObject({
    state: 'AwaitingPayment',
  });
});

test('Skip releases the lease and opens another application', async ({
  page,
}) => {
  const officer = await createStaffMember();
  await openApp(page, officer);
  const response = page.waitForResponse('**/queue/next');
  await getButton(page, 'Review next').click();
  const skippedApplication = await (await response).json();

  await getButton(page, 'Skip').click();

  await expect(getButton(page, /^Copy Reference number/)).not.toContainText(
    skippedApplication.reference,
  );
  const { lease } = await getApplication(officer, skippedApplication.id);
  expect(lease?.officerUid).not.toBe(skippedApplication.lease.officerUid);
});
