import { OPEN_STATES } from './openStates';

/** Submission, review, payment, printing and handover. */
export const STEP_COUNT = 5;

const completedStepCounts = {
  Submitted: 1,
  Returned: 1,
  Resubmitted: 1,
  AwaitingPayment: 2,
  Paid: 3,
  Printed: 4,
  ReadyForPickup: 4,
  Dispatched: 4,
  Collected: 5,
  Delivered: 5,
};

/** Returns the state, except that Paid is `AwaitingFulfilment` until the resident chooses one. */
export function getStage({ state, fulfilment }) {
  return state === 'Paid' && !fulfilment ? 'AwaitingFulfilment' : state;
}

/** A free application is also in Paid after approval, but must not read as if money was paid. */
export function getDisplayedState({ state, fee }) {
  return state === 'Paid' && fee === 0 ? 'Approved' : state;
}

/** Returns 0 for a draft and for a rejected or cancelled application. */
export function countCompletedSteps({ state }) {
  return completedStepCounts[state] ?? 0;
}

export function isOpen({ state }) {
  return OPEN_STATES.includes(state);
}

export function isFinished(application) {
  return application.state !== 'Draft' && !isOpen(application);
}
