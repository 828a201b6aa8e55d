/** A resident has at most one application of each type in these states. */
export const OPEN_STATES = [
  'Submitted',
  'Returned',
  'Resubmitted',
  'Approved',
  'AwaitingPayment',
  'Paid',
  'Printed',
  'ReadyForPickup',
  'Dispatched',
];
