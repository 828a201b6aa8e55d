import { buildApplicationInState } from './applications';

const staffActionsByState = {
  Submitted: ['approve', 'return', 'reject'],
  Resubmitted: ['approve', 'return', 'reject'],
  Printed: ['dispatch'],
  Dispatched: ['tracking', 'deliver'],
  ReadyForPickup: ['collect'],
};

export function buildAutoCheck(overrides) {
  return { nikFormat: true, ageOk: true, duplicateOpen: false, ...overrides };
}

export function buildLease(overrides) {
  return {
    officerUid: 'officer-2',
    officerName: 'Rina Wijaya',
    expiresAt: '2027-01-08T03:10:00Z',
    ...overrides,
  };
}

/** Builds an application as staff receive it. A colleague made its transitions, and each advanced its version. */
export function buildStaffApplication(state = 'Submitted', overrides) {
  const { pickupCode, ...application } = buildApplicationInState(state);
  return {
    ...application,
    version: application.events.length + 1,
    autoCheck: buildAutoCheck(),
    allowedActions: staffActionsByState[state] ?? [],
    events: application.events.map(event => ({
      ...event,
      actorName: 'Rina Wijaya',
    })),
    ...overrides,
  };
}

export function buildQueueItem(overrides) {
  return {
    id: 'application-1',
    typeId: 'type-ktp',
    typeCode: 'KTP',
    typeName: { id: 'KTP-el', en: 'Identity card' },
    reference: 'KTP-27-00418',
    applicantName: 'Siti Rahma',
    reason: 'new',
    state: 'Submitted',
    version: 2,
    autoCheck: buildAutoCheck(),
    fee: 25000,
    overdue: false,
    allowedActions: [],
    submittedAt: '2027-01-05T02:12:00Z',
    ...overrides,
  };
}

export function buildQueuePage(items, overrides) {
  return {
    items,
    counts: {
      review: 24,
      overdue: 2,
      production: 9,
      readyToPrint: 5,
      delivery: 4,
    },
    ...overrides,
  };
}
