import { toggleReason } from './reasons';

test.each([
  [[], 'lost', ['lost']],
  [['lost'], 'new', ['new', 'lost']],
  [['lost'], 'lost', []],
  [['new', 'amendment', 'lost'], 'damaged', []],
])('changes %j with %s to %j', (reasons, reason, expected) => {
  expect(toggleReason(reasons, reason)).toEqual(expected);
});
