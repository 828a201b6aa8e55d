import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { performAction, uploadAttachment } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { LONG_NAME } from '../support/longName';
import { failRequests, holdRequests } from '../support/network';
import { openAsOfficer, openReview, searchQueue } from '../support/officer';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const START_REVIEW_ROUTE = /^POST \/applications\/[^/]+\/review$/;

captureInEachVariant(
  'review and its sheets',
  async ({ page, captureScreen, t, isSmall }) => {
    const resident = await createResident({
      fullName: isSmall ? LONG_NAME : 'Dimas Aditya',
      birthDate: `${new Date().getFullYear() - 16}-02-04`,
    });
    await openAsOfficer(
      page,
      await createApplicationInState(resident, 'Submitted'),
    );
    await captureScreen('review/flagged');

    await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await captureScreen('review/values');

    await getButton(page, t('review.approve.action')).click();
    await captureScreen('review/approve-sheet');
    await getButton(page, t('common.close')).click();

    await getButton(page, t('review.return.action')).click();
    await page.getByLabel(t('review.return.reasons.cropped.label')).click();
    await page.getByRole('checkbox').first().click();
    await captureScreen('review/return-sheet');
    await getButton(page, t('common.close')).click();

    await getButton(page, t('review.reject.action')).click();
    await page.getByLabel(t('review.reject.reasons.age.label')).click();
    await captureScreen('review/reject-sheet');
  },
);

captureInEachVariant(
  'review of a resubmission',
  async ({ page, captureScreen, isSmall }) => {
    const resident = await createResident(
      isSmall ? { fullName: LONG_NAME } : {},
    );
    const application = await createApplicationInState(resident, 'Returned', {
      returnedItems: [
        'attachment:familyCard',
        'field:birthPlace',
        'profile:phone',
      ],
    });
    await uploadAttachment(resident, application.id, 'familyCard');
    await resident.send('PATCH', `/applications/${application.id}`, {
      updatedAt: new Date().toISOString(),
      formData: { ...application.formData, birthPlace: 'Yogyakarta' },
    });
    await performAction(resident, application, 'resubmit');
    const colleague = await createStaffMember({ fullName: 'Rina Wijaya' });
    await colleague.send('PUT', `/applications/${application.id}/lease`);
    await openAsOfficer(page, application);
    await captureScreen('review/resubmitted');
  },
);

captureInEachVariant('skipping', async ({ page, captureScreen, t }) => {
  await openApp(page, await createStaffMember());
  const imageResponse = page.waitForResponse(/\/attachments\/.*\/content/);
  await getButton(page, t('queue.reviewNext')).click();
  await (await imageResponse).finished();
  await captureScreen('review/skippable');

  await page.route('**/queue/next', route => route.fulfill({ status: 204 }));
  await getButton(page, t('review.skip.action')).click();
  await getButton(page, t('review.skip.restart')).waitFor();
  await captureScreen('review/only-skipped');
});

captureInEachVariant('review conflict', async ({ page, captureScreen, t }) => {
  const application = await createApplicationInState(
    await createResident(),
    'Submitted',
  );
  await openAsOfficer(page, application);
  await getButton(page, t('review.approve.action')).click();
  await page
    .getByRole('textbox', { name: t('review.approve.fee') })
    .fill('50000');
  await getButton(
    page,
    t('review.approve.confirm', { fee: 'Rp50.000' }),
  ).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('review/approve-sheet-higher-fee');

  await page
    .getByLabel(t('review.note'))
    .fill('Includes the late-reporting fine.');
  const colleague = await createStaffMember({ fullName: 'Rina Wijaya' });
  await performAction(colleague, application, 'approve', {
    expectedVersion: application.version,
  });
  await getButton(page, t('applications.viewApplication')).waitFor();
  await captureScreen('review/conflict-sheet');

  await getButton(page, t('applications.viewApplication')).click();
  await captureScreen('review/conflict');
});

captureInEachVariant(
  'review of a closed application',
  async ({ page, captureScreen }) => {
    await openAsOfficer(
      page,
      await createApplicationInState(await createResident(), 'Delivered'),
    );
    await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await captureScreen('review/delivered');
  },
);

captureInEachVariant(
  'review after an account deletion',
  async ({ page, captureScreen }) => {
    const resident = await createResident();
    const application = await createApplicationInState(resident, 'Delivered');
    await resident.send('DELETE', '/me');
    await openApp(page, await createStaffMember());
    await openReview(page, application);
    await captureScreen('review/erased');
  },
);

captureInLightVariant('review states', async ({ page, captureScreen, t }) => {
  const { reference } = await createApplicationInState(
    await createResident(),
    'Submitted',
  );
  const stopFailing = await failRequests(page, START_REVIEW_ROUTE);
  const releaseRequests = await holdRequests(page, START_REVIEW_ROUTE);
  await openApp(page, await createStaffMember());
  await searchQueue(page, reference);
  await page.getByRole('button', { name: reference }).click();
  await captureScreen('review/loading');

  releaseRequests();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('review/error');

  await stopFailing();
  await getButton(page, t('common.retry')).click();
  await getButton(page, t('review.approve.action')).waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await captureScreen('review/offline');
});
