import { buildApplication, buildPayment, buildStageEvent } from './factories';
import { renderApp } from './renderApp';

export function buildPaidPayment(overrides) {
  return buildPayment({
    status: 'paid',
    paidAt: '2027-01-08T02:05:00Z',
    ...overrides,
  });
}

// Each state lists its predecessor and the fields that its transition changes.
const transitionsByState = {
  Returned: {
    fromState: 'Submitted',
    note: 'The page is cut off.',
    returnedItems: ['attachment:familyCard'],
    allowedActions: ['edit', 'resubmit', 'cancel'],
  },
  Resubmitted: { fromState: 'Returned', allowedActions: ['cancel'] },
  Rejected: {
    fromState: 'Submitted',
    note: 'Registered in another regency.',
    rejectReason: 'Registered in another regency.',
  },
  Cancelled: { fromState: 'Submitted' },
  Approved: { fromState: 'Submitted' },
  AwaitingPayment: { fromState: 'Approved', allowedActions: ['cancel', 'pay'] },
  Paid: {
    fromState: 'AwaitingPayment',
    payments: [buildPaidPayment()],
    allowedActions: ['fulfilment'],
  },
  ReadyForPickup: {
    fromState: 'Paid',
    fulfilment: 'pickup',
    pickupCode: '7KQ4M9XD',
  },
  Collected: { fromState: 'ReadyForPickup', pickupCode: undefined },
  Printed: {
    fromState: 'Paid',
    fulfilment: 'delivery',
    deliveryAddress: {
      label: 'Rumah',
      recipient: 'Ibu Siti',
      line: 'Jl. Kenanga 7',
      village: 'Caturtunggal',
      district: 'Depok',
      postalCode: '55281',
    },
  },
  Dispatched: {
    fromState: 'Printed',
    courier: 'Pos Indonesia',
    trackingNo: 'P2701080012345',
  },
  Delivered: { fromState: 'Dispatched' },
};

/** Builds an application with the events, fields and resident's actions that `state` implies. */
export function buildApplicationInState(state, overrides) {
  if (state === 'Submitted') return buildApplication(overrides);
  const { fromState, note = '', ...changes } = transitionsByState[state];
  const application = buildApplicationInState(fromState);
  return {
    ...application,
    state,
    allowedActions: [],
    events: [
      ...application.events,
      buildStageEvent({ id: state, fromState, toState: state, note }),
    ],
    ...changes,
    ...overrides,
  };
}

/** Returns the fake server's list and detail routes for a resident who has `applications`. */
export function buildApplicationRoutes(applications, { pageSize = 50 } = {}) {
  const routes = {};
  const stateCounts = {};
  for (const application of applications) {
    routes[`GET /applications/${application.id}`] = application;
    stateCounts[application.state] = (stateCounts[application.state] ?? 0) + 1;
  }
  routes['GET /applications'] = ({ params: { state: states, cursor } }) => {
    const rows = applications
      .filter(({ state }) => states.length === 0 || states.includes(state))
      .map(summarizeApplication);
    const endIndex = Number(cursor ?? 0) + pageSize;
    return {
      items: rows.slice(endIndex - pageSize, endIndex),
      nextCursor: endIndex < rows.length ? String(endIndex) : undefined,
      stateCounts,
    };
  };
  return routes;
}

function summarizeApplication({ documentType, pickupCode, ...application }) {
  return {
    ...application,
    typeCode: documentType.code,
    typeName: documentType.name,
  };
}

/** Opens the screen `routeName` for `application`, the resident's only one. */
export function renderApplicationScreen(
  routeName,
  application,
  { params, routes, adapters } = {},
) {
  return renderApp({
    route: [routeName, { applicationId: application.id, ...params }],
    routes: { ...buildApplicationRoutes([application]), ...routes },
    adapters,
  });
}
