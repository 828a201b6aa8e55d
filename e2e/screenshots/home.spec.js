import { addDays } from 'date-fns/addDays';
import { createResident, signInAsTestLogin } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { performAction } from '../support/applications';
import { failRequests, holdRequests } from '../support/network';
import { createResidentWithApplications } from '../support/sampleApplications';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const LIST_ROUTES = /^GET \/(applications|notifications)$/;

function openInbox(page, t) {
  return page.getByRole('button', { name: t('notifications.title') }).click();
}

/** Captures Home, Applications and the inbox, each once `locator` shows. */
async function captureLists({ page, captureScreen, t }, suffix, locator) {
  await locator.waitFor();
  await captureScreen(`home/home-${suffix}`);

  await openTab(page, t('common.tabs.Applications'));
  await locator.waitFor();
  await captureScreen(`home/applications-${suffix}`);

  await openTab(page, t('common.tabs.Home'));
  await openInbox(page, t);
  await locator.waitFor();
  await captureScreen(`home/inbox-${suffix}`);
}

captureInEachVariant('lists', async ({ page, captureScreen, t, isSmall }) => {
  const { resident } = await createResidentWithApplications(
    [
      ['Collected', { code: 'OTHER' }],
      ['Rejected', { code: 'KK' }],
      ['Draft', { code: 'KK', hasAttachments: false }],
      ['Submitted', { code: 'KIA' }],
      ['AwaitingPayment', { reason: 'lost' }],
    ],
    isSmall,
  );
  await openApp(page, resident);
  await getVisibleText(page, t('home.drafts')).waitFor();
  await captureScreen('home/home');

  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen('home/home-end');

  await openTab(page, t('common.tabs.Applications'));
  await captureScreen('home/applications');

  await page.getByRole('radio', { name: t('domain.states.Draft') }).click();
  await captureScreen('home/applications-filtered');

  await openTab(page, t('common.tabs.Home'));
  await openInbox(page, t);
  await getVisibleText(
    page,
    t('notifications.states.Rejected.title'),
  ).waitFor();
  await captureScreen('home/inbox');
});

captureInEachVariant('banners', async ({ page, captureScreen, t, isSmall }) => {
  const { resident } = await createResidentWithApplications(
    [
      ['ReadyForPickup'],
      ['Paid', { code: 'KK' }],
      ['Returned', { code: 'KIA' }],
    ],
    isSmall,
  );
  await openApp(page, resident);
  await getVisibleText(page, t('home.actionNeeded')).waitFor();
  await captureScreen('home/home-banners');
});

captureInEachVariant('ready document', async context => {
  const { page, captureScreen, t, isSmall } = context;
  const {
    resident,
    applications: [application],
  } = await createResidentWithApplications([['ReadyForPickup']], isSmall);
  await openApp(page, resident);
  await getVisibleText(page, t('home.documentReady')).waitFor();
  await getButton(page, t('home.identity.showNik')).click();
  await captureScreen('home/home-ready');

  const { items } = await resident.send('GET', '/notifications');
  await resident.send('POST', '/notifications/read', { lastId: items[0].id });
  await performAction(
    await signInAsTestLogin('officer'),
    application,
    'collect',
    { pickupCode: application.pickupCode },
  );
  await getButton(page, t('notifications.open', { count: 1 })).click();
  await getVisibleText(page, t('notifications.sections.read')).waitFor();
  await captureScreen('home/inbox-earlier');
});

captureInLightVariant('filter without a match', async context => {
  const { page, captureScreen, t } = context;
  const { resident, applications } = await createResidentWithApplications([
    ['Submitted'],
  ]);
  await openApp(page, resident);
  await openTab(page, t('common.tabs.Applications'));
  await page.getByRole('radio', { name: t('domain.states.Submitted') }).click();
  await performAction(resident, applications[0], 'cancel');
  await getButton(page, t('applications.list.showAll')).waitFor();
  await captureScreen('home/applications-no-match');
});

captureInLightVariant('only old applications', async context => {
  const { page, captureScreen, t } = context;
  const { resident } = await createResidentWithApplications([['Cancelled']]);
  await page.clock.setSystemTime(addDays(new Date(), 8));
  await openApp(page, resident);
  await getVisibleText(page, t('home.nothingActive.title')).waitFor();
  await captureScreen('home/home-nothing-active');
});

captureInLightVariant('empty lists', async context => {
  await openApp(context.page, await createResident());
  const title = context.page.getByRole('heading', { name: /^No \w+ yet$/ });
  await captureLists(context, 'empty', title);
});

captureInLightVariant('loading lists', async context => {
  await holdRequests(context.page, LIST_ROUTES);
  await openApp(context.page, await createResident());
  await context.page.getByRole('tablist').waitFor();
  await captureLists(context, 'loading', context.page.getByRole('progressbar'));
});

captureInLightVariant('failed lists', async context => {
  await failRequests(context.page, LIST_ROUTES);
  await openApp(context.page, await createResident());
  await captureLists(context, 'error', getButton(context.page, 'Retry'));
});

captureInLightVariant('offline lists', async context => {
  const { page } = context;
  const { resident } = await createResidentWithApplications([['Dispatched']]);
  await openApp(page, resident);
  await page.getByRole('button', { name: 'unread' }).waitFor();
  await getVisibleText(page, 'Dispatched').waitFor();
  await page.context().setOffline(true);
  await captureLists(context, 'offline', page.getByRole('status'));
});

captureInLightVariant('offline lists without a cache', async context => {
  const { page, t } = context;
  await failRequests(page, LIST_ROUTES);
  await openApp(page, await createResident());
  const retryButton = getButton(page, t('common.retry'));
  await retryButton.waitFor();
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await retryButton.click();
  const title = page.getByRole('heading', { name: t('common.offlineTitle') });
  await captureLists(context, 'offline-uncached', title);
});
