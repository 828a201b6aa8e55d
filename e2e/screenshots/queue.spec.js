import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createApplicationInState } from '../support/applicationStates';
import { LONG_NAME } from '../support/longName';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from '../support/network';
import { searchQueue } from '../support/officer';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const emptyPage = {
  items: [],
  counts: {
    review: 0,
    overdue: 0,
    production: 0,
    readyToPrint: 0,
    delivery: 0,
  },
};

function openSegment(page, name) {
  return page.getByRole('tab', { name }).click();
}

captureInEachVariant(
  'queue segments',
  async ({ page, captureScreen, t, isSmall }) => {
    if (isSmall) {
      await rewriteResponses(page, 'GET /queue', ({ items, counts }) => ({
        items: items.with(0, { ...items[0], applicantName: LONG_NAME }),
        counts: { ...counts, review: 1284, overdue: 312 },
      }));
    }
    await openApp(page, await createStaffMember());
    await getButton(page, t('queue.reviewNext')).waitFor();
    await captureScreen('queue/review');

    await openSegment(page, t('queue.segments.delivery'));
    await getVisibleText(page, t('domain.states.Dispatched')).first().waitFor();
    await captureScreen('queue/delivery');

    await openSegment(page, t('queue.segments.production'));
    await getVisibleText(page, t('production.printed.action'))
      .first()
      .waitFor();
    await captureScreen('queue/production');

    await getVisibleText(page, t('production.printed.action')).first().click();
    await captureScreen('queue/printed-sheet');
  },
);

captureInEachVariant(
  'production that waits for residents',
  async ({ page, captureScreen, t }) => {
    await rewriteResponses(page, 'GET /queue', ({ items, counts }) => ({
      items: items.filter(item => !item.allowedActions.includes('printed')),
      counts: { ...counts, readyToPrint: 0 },
    }));
    await openApp(page, await createStaffMember());
    await openSegment(page, t('queue.segments.production'));
    await getVisibleText(page, t('production.sections.waiting')).waitFor();
    await captureScreen('queue/production-waiting');
  },
);

captureInEachVariant(
  'queue search',
  async ({ page, captureScreen, t, isSmall }) => {
    const fullName = isSmall ? LONG_NAME : 'Nur’aini Kusumaningrum';
    const resident = await createResident({ fullName });
    await createApplicationInState(resident, 'Collected', { code: 'KK' });
    const { applicant } = await createApplicationInState(
      resident,
      'Submitted',
      {
        code: 'KIA',
      },
    );
    await openApp(page, await createStaffMember());
    await searchQueue(page, applicant.nik);
    await getVisibleText(page, t('domain.states.Collected')).waitFor();
    await captureScreen('queue/search');
  },
);

captureInLightVariant(
  'queue search states',
  async ({ page, captureScreen, t }) => {
    await openApp(page, await createStaffMember());
    await searchQueue(page, '');
    await captureScreen('queue/search-prompt');

    await page.getByRole('searchbox').fill('KTP-99-00000');
    await getVisibleText(page, t('queue.search.emptyTitle')).waitFor();
    await captureScreen('queue/search-empty');

    await failRequests(page, 'POST /queue/search');
    const releaseRequests = await holdRequests(page, 'POST /queue/search');
    await page.getByRole('searchbox').fill('Siti');
    await getVisibleText(page, t('queue.search.emptyTitle')).waitFor({
      state: 'hidden',
    });
    await captureScreen('queue/search-loading');

    releaseRequests();
    await getButton(page, t('common.retry')).waitFor();
    await captureScreen('queue/search-error');

    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('Siti Rahma');
    await getVisibleText(page, t('common.offlineTitle')).waitFor();
    await captureScreen('queue/search-offline');
  },
);

captureInLightVariant('queue states', async ({ page, captureScreen, t }) => {
  const stopFailing = await failRequests(page, 'GET /queue');
  const releaseRequests = await holdRequests(page, 'GET /queue');
  await openApp(page, await createStaffMember());
  await page.getByRole('radio', { name: 'Family card' }).waitFor();
  await captureScreen('queue/loading');

  releaseRequests();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('queue/error');

  await stopFailing();
  await page.getByLabel(t('queue.filters.flagged')).click();
  await getButton(page, t('queue.reviewNext')).waitFor();
  await captureScreen('queue/flagged');

  await page.context().setOffline(true);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await captureScreen('queue/offline');

  await openSegment(page, t('queue.segments.delivery'));
  await getVisibleText(page, t('common.offlineTitle')).waitFor();
  await captureScreen('queue/offline-uncached');
});

captureInLightVariant('empty queue', async ({ page, captureScreen, t }) => {
  // Parallel tests share the real queue, so it is never empty.
  await rewriteResponses(page, 'GET /queue', () => emptyPage);
  await openApp(page, await createStaffMember());
  await getVisibleText(page, t('queue.empty.review.title')).waitFor();
  await captureScreen('queue/empty');

  await page.getByLabel(t('queue.filters.flagged')).click();
  await getButton(page, t('queue.filters.clear')).waitFor();
  await captureScreen('queue/filtered-empty');

  for (const segment of ['production', 'delivery']) {
    await openSegment(page, t(`queue.segments.${segment}`));
    await getVisibleText(page, t(`queue.empty.${segment}.title`)).waitFor();
    await captureScreen(`queue/${segment}-empty`);
  }
});

captureInEachVariant(
  'empty segment beside one with work',
  async ({ page, captureScreen, t }) => {
    await rewriteResponses(page, 'GET /queue', ({ counts }) => ({
      items: [],
      counts: { ...counts, review: 0, overdue: 0 },
    }));
    await openApp(page, await createStaffMember());
    await getButton(page, t('queue.openSegment.production')).waitFor();
    await captureScreen('queue/review-empty');
  },
);
