import { screen } from '@testing-library/react-native';
import { buildStaffProfile } from './factories';
import { pressButton } from './interactions';
import { advanceTime, renderApp } from './renderApp';
import {
  buildLease,
  buildQueuePage,
  buildStaffApplication,
} from './staffFactories';

/** Renders the app as an officer whose server holds `application`. Other options are those of renderApp. */
export async function renderAsOfficer({
  application = buildStaffApplication(),
  routes,
  ...options
} = {}) {
  const path = `/applications/${application.id}`;
  const app = await renderApp({
    profile: buildStaffProfile(),
    routes: {
      'GET /queue': buildQueuePage([]),
      'POST /queue/next': null,
      [`GET ${path}`]: application,
      [`POST ${path}/review`]: application,
      [`PUT ${path}/lease`]: buildLease({ officerUid: 'officer-1' }),
      [`DELETE ${path}/lease`]: null,
      ...routes,
    },
    ...options,
  });
  return {
    ...app,
    getRequestBodies: route =>
      app.server.getRequests(route).map(request => request.body),
  };
}

export function renderQueue(items, routes) {
  return renderAsOfficer({
    routes: { 'GET /queue': buildQueuePage(items), ...routes },
  });
}

export async function renderReview(options) {
  const app = await renderAsOfficer({
    route: ['Review', { applicationId: 'application-1' }],
    ...options,
  });
  await screen.findByText('History');
  return app;
}

/** Presses Approve, Return or Reject, and advances past the sheet's double-tap timeout. */
export async function openDecisionSheet(buttonName) {
  await pressButton(buttonName);
  await advanceTime(500);
}
