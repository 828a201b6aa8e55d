import { act } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
} from '../testkit/applications';
import { buildDraft } from '../testkit/draftFactories';
import { DRAFT_ID, DRAFT_PATH } from '../testkit/fakeDraftBackend';
import { pressButton, pressControl } from '../testkit/interactions';
import { fillIdentityStep, renderProfileSetup } from '../testkit/profileSetup';
import { recordRequests } from '../testkit/recordRequests';
import { renderApp } from '../testkit/renderApp';
import { renderWithDraftBackend } from '../testkit/renderWizard';
import { buildWizardParams } from './features/apply/utils/wizardSteps';

const DETAIL_ROUTE = 'GET /applications/application-1';

function renderHome(state = 'Submitted') {
  return renderApp({
    routes: {
      ...buildApplicationRoutes([buildApplicationInState(state)]),
      'GET /me/access-log': { items: [] },
      'GET /me/deletion-blockers': { items: [] },
    },
  });
}

function recordNavigation(app, ...route) {
  return recordRequests(app, () =>
    act(async () => app.navigation.navigate(...route)),
  );
}

test.each([
  ['Apply', ['GET /document-types']],
  ['Applications', ['GET /applications']],
  ['Profile', ['GET /me/addresses']],
])('the tab %s sends %j', async (tabName, expectedRoutes) => {
  const app = await renderHome();
  const routes = await recordRequests(app, () => pressControl('tab', tabName));
  expect(routes).toEqual(expectedRoutes);
});

test.each([
  ['Notifications', []],
  ['Drafts', []],
  ['PrivacyNotice', []],
  ['DownloadData', []],
  ['EditProfile', ['GET /regions']],
  ['Addresses', ['GET /me/addresses']],
  ['AccessLog', ['GET /me/access-log']],
  ['DeleteAccount', ['GET /me/deletion-blockers']],
])('%s sends %j', async (routeName, expectedRoutes) => {
  const app = await renderHome();
  expect(await recordNavigation(app, routeName)).toEqual(expectedRoutes);
});

test.each([
  ['ApplicationDetail', 'Submitted', [DETAIL_ROUTE]],
  ['ApplicationDetail', 'Paid', [DETAIL_ROUTE]],
  ['ApplicationDetail', 'Rejected', [DETAIL_ROUTE]],
  ['Fix', 'Returned', []],
  ['Payment', 'AwaitingPayment', [DETAIL_ROUTE]],
  ['Fulfilment', 'Paid', ['GET /me/addresses']],
  ['Receipt', 'Paid', [DETAIL_ROUTE]],
  ['Pickup', 'ReadyForPickup', [DETAIL_ROUTE]],
])('%s in state %s sends %j', async (routeName, state, expectedRoutes) => {
  const app = await renderHome(state);
  const routes = await recordNavigation(app, routeName, {
    applicationId: 'application-1',
  });
  expect(routes).toEqual(expectedRoutes);
});

test('Fix sends one request for a returned village', async () => {
  const application = buildApplicationInState('Returned', {
    returnedItems: ['profile:village'],
  });
  const app = await renderApp({
    routes: buildApplicationRoutes([application]),
  });
  const routes = await recordNavigation(app, 'Fix', {
    applicationId: application.id,
  });
  expect(routes).toEqual(['GET /regions']);
});

test('EditAddress sends one request', async () => {
  const app = await renderApp({ route: ['Addresses'] });
  expect(await recordNavigation(app, 'EditAddress')).toEqual(['GET /regions']);
});

test('the wizard of a new draft sends no request', async () => {
  const app = await renderApp();
  await pressControl('tab', 'Apply');
  const routes = await recordRequests(app, () => pressButton(/^Identity card/));
  expect(routes).toEqual([]);
});

test.each(['Reason', 'Form', 'Attachments', 'Summary'])(
  'the wizard step %s of a saved draft sends one request',
  async step => {
    const app = await renderWithDraftBackend({ application: buildDraft() });
    const params = buildWizardParams(DRAFT_ID, step);
    expect(await recordNavigation(app, 'Wizard', params)).toEqual([
      `GET ${DRAFT_PATH}`,
    ]);
  },
);

test('profile setup sends one request for each of its two steps', async () => {
  const app = await renderProfileSetup();
  await fillIdentityStep();
  await recordRequests(app, () => pressButton('Continue'));
  expect(app.server.listRequestedRoutes()).toEqual([
    'GET /startup',
    'GET /regions',
  ]);
});
