import { act, screen } from '@testing-library/react-native';
import { buildOfficeReport } from '../testkit/adminFactories';
import { renderAsAdministrator } from '../testkit/administration';
import { createDeferredResponse } from '../testkit/fakeServer';
import { findButton, pressButton, pressControl } from '../testkit/interactions';
import { recordRequests } from '../testkit/recordRequests';
import { renderAsOfficer, renderQueue } from '../testkit/renderAsOfficer';
import {
  LOOKUP_ROUTE,
  renderHandover,
  scanPayload,
} from '../testkit/renderHandover';
import { sendSocketMessage } from '../testkit/socketMessages';
import {
  buildLease,
  buildQueueItem,
  buildStaffApplication,
} from '../testkit/staffFactories';

const NEXT_ROUTE = 'POST /queue/next';
const START_REVIEW_ROUTE = 'POST /applications/application-1/review';

const lease = buildLease({ officerUid: 'officer-1' });
const leasedApplication = buildStaffApplication('Submitted', { lease });

/** The server announces a lease to all staff, its holder included. */
function announceLeaseChange({ adapters }, { id, version }) {
  return sendSocketMessage(adapters, { applicationId: id, version });
}

describe('Review', () => {
  function renderOneApplication() {
    return renderQueue([buildQueueItem()], {
      [NEXT_ROUTE]: leasedApplication,
      [START_REVIEW_ROUTE]: leasedApplication,
      'POST /queue/search': { items: [buildQueueItem()] },
    });
  }

  async function openReview(app, buttonName) {
    await pressButton(buttonName);
    await screen.findByText('History');
    await announceLeaseChange(app, leasedApplication);
  }

  test.each([
    ['Review next', NEXT_ROUTE],
    [/Siti Rahma/, START_REVIEW_ROUTE],
  ])('opened by %s sends only %s', async (buttonName, expectedRoute) => {
    const app = await renderOneApplication();
    const routes = await recordRequests(app, () => openReview(app, buttonName));
    expect(routes).toEqual([expectedRoute]);
  });

  test('opened from a search sends one request', async () => {
    const app = await renderOneApplication();
    await pressButton('Search');
    await app.user.paste(screen.getByRole('searchbox'), 'Siti');
    await findButton(/^KTP-27-00418/);
    const routes = await recordRequests(app, () =>
      openReview(app, /^KTP-27-00418/),
    );
    expect(routes).toEqual([START_REVIEW_ROUTE]);
  });

  test('opened by Skip sends one request', async () => {
    const nextApplication = {
      ...leasedApplication,
      id: 'application-2',
      reference: 'KTP-27-00419',
    };
    const { response, resolveResponse } = createDeferredResponse();
    const app = await renderOneApplication();
    await openReview(app, 'Review next');
    app.server.setRoutes({ [NEXT_ROUTE]: response });

    const routes = await recordRequests(app, async () => {
      await pressButton('Skip');
      await announceLeaseChange(app, leasedApplication);
      await act(async () => resolveResponse(nextApplication));
      await screen.findByText(nextApplication.reference);
      await announceLeaseChange(app, nextApplication);
    });

    expect(routes).toEqual([NEXT_ROUTE]);
  });
});

test.each([
  [/^Production/, ['GET /queue']],
  [/^Delivery/, ['GET /queue']],
  ['Handover', []],
  ['Settings', ['GET /office']],
])('an officer’s tab %s sends %j', async (tabName, expectedRoutes) => {
  const app = await renderAsOfficer();
  const routes = await recordRequests(app, () => pressControl('tab', tabName));
  expect(routes).toEqual(expectedRoutes);
});

test('a delivery sends one request', async () => {
  const route = 'GET /applications/application-1';
  const app = await renderQueue([buildQueueItem({ state: 'Printed' })], {
    [route]: buildStaffApplication('Printed'),
  });
  await pressControl('tab', /^Delivery/);
  const routes = await recordRequests(app, () => pressButton(/Siti Rahma/));
  expect(routes).toEqual([route]);
});

test('a scanned pickup code sends one request', async () => {
  const app = await renderHandover();
  expect(await recordRequests(app, scanPayload)).toEqual([LOOKUP_ROUTE]);
});

describe('an administrator’s', () => {
  test('Settings tab sends one request', async () => {
    const app = await renderAsAdministrator({ route: undefined });
    const routes = await recordRequests(app, () =>
      pressControl('tab', 'Settings'),
    );
    expect(routes).toEqual(['GET /office/status']);
  });

  test.each([
    [/Document types/, ['GET /document-types']],
    [/Staff/, ['GET /staff']],
    [/Office and hours/, []],
    [/Office report/, ['GET /reports/office']],
    [/Refunds/, ['GET /refunds']],
  ])('screen %s sends %j', async (rowName, expectedRoutes) => {
    const app = await renderAsAdministrator({
      routes: { 'GET /reports/office': buildOfficeReport() },
    });
    const routes = await recordRequests(app, () => pressButton(rowName));
    expect(routes).toEqual(expectedRoutes);
  });

  test('type editor sends one request', async () => {
    const app = await renderAsAdministrator();
    await pressButton(/Document types/);
    const routes = await recordRequests(app, () =>
      pressButton(/Identity card/),
    );
    expect(routes).toEqual(['GET /document-types']);
  });
});
