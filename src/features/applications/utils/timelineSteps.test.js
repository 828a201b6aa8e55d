import {
  buildApplication,
  buildStageEvent,
} from '../../../../testkit/factories';
import { buildHistorySteps, buildResidentSteps } from './timelineSteps';

function buildApplicationWithHistory(states, overrides) {
  return buildApplication({
    state: states.at(-1),
    events: states.map(toState => buildStageEvent({ toState })),
    ...overrides,
  });
}

const listStatuses = application =>
  buildResidentSteps(application).map(step => `${step.status}: ${step.title}`);

test('a submitted application waits for the review', () => {
  expect(listStatuses(buildApplicationWithHistory(['Submitted']))).toEqual([
    'done: Submitted',
    'current: Officer’s review',
    'upcoming: Payment',
    'upcoming: Printing',
    'upcoming: Pickup or delivery',
  ]);
});

test('an event that waits for the resident is the current step', () => {
  const states = ['Submitted', 'Approved', 'AwaitingPayment'];

  expect(listStatuses(buildApplicationWithHistory(states))).toEqual([
    'done: Submitted',
    'done: Approved',
    'current: Awaiting payment',
    'upcoming: Printing',
    'upcoming: Pickup or delivery',
  ]);
});

test('a corrected return stays in the history as done', () => {
  const states = ['Submitted', 'Returned', 'Resubmitted'];

  expect(listStatuses(buildApplicationWithHistory(states))).toContain(
    'done: Returned for correction',
  );
});

test('the history omits AwaitingPayment once the application is paid', () => {
  const states = ['Submitted', 'Approved', 'AwaitingPayment', 'Paid'];

  const steps = buildHistorySteps(buildApplicationWithHistory(states));

  expect(steps.map(({ title }) => title)).toEqual([
    'Submitted',
    'Approved',
    'Paid',
  ]);
});

test.each([[['Submitted']], [['Submitted', 'Approved', 'Paid']]])(
  'a free application has no payment step after %j',
  states => {
    const statuses = listStatuses(
      buildApplicationWithHistory(states, { fee: 0 }),
    );

    expect(statuses.join()).not.toMatch(/paid|payment/i);
  },
);

test.each([
  ['pickup', 'upcoming: Pickup at the office'],
  ['delivery', 'upcoming: Delivery to your address'],
])('the last step names the chosen %s', (fulfilment, expectedStatus) => {
  const application = buildApplicationWithHistory(['Paid'], { fulfilment });

  expect(listStatuses(application).at(-1)).toBe(expectedStatus);
});

test('a rejection ends the timeline', () => {
  expect(
    listStatuses(buildApplicationWithHistory(['Submitted', 'Rejected'])),
  ).toEqual(['done: Submitted', 'failed: Rejected']);
});

test('names who collected on the resident’s behalf', () => {
  const application = buildApplicationWithHistory(['Collected'], {
    collectedBy: 'Agus',
  });

  expect(buildHistorySteps(application)[0].description).toBe(
    'Collected by Agus',
  );
});

test('names the officer when the server sends the name', () => {
  const events = [buildStageEvent({ toState: 'Returned', actorName: 'Budi' })];

  expect(buildHistorySteps(buildApplication({ events }))[0].description).toBe(
    'Budi',
  );
});
