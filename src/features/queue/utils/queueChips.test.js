import {
  buildAutoCheck,
  buildQueueItem,
} from '../../../../testkit/staffFactories';
import { buildQueueChips } from './queueChips';

test.each([
  [['Checks passed'], {}],
  [['Resubmitted', 'Checks passed'], { state: 'Resubmitted' }],
  [
    ['Birth date differs from NIK', 'Under 17', 'Possible duplicate'],
    { autoCheck: { nikFormat: false, ageOk: false, duplicateOpen: true } },
  ],
  [
    ['Child is 17 or older'],
    { typeCode: 'KIA', autoCheck: buildAutoCheck({ ageOk: false }) },
  ],
  [['Rp25.000 not paid yet'], { state: 'AwaitingPayment' }],
  [['Pickup or delivery not chosen'], { state: 'Paid' }],
  [['For pickup'], { state: 'Paid', fulfilment: 'pickup' }],
  [['For delivery'], { state: 'Paid', fulfilment: 'delivery' }],
  [['Ready to dispatch'], { state: 'Printed' }],
  [['Dispatched', 'JNE'], { state: 'Dispatched', courier: 'JNE' }],
])('labels a row %j', (expectedLabels, overrides) => {
  const chips = buildQueueChips(buildQueueItem(overrides));
  expect(chips.map(chip => chip.label)).toEqual(expectedLabels);
});
