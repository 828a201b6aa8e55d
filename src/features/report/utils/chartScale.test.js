import { getAxisTicks, getBucketIndex, listAxisLabels } from './chartScale';

test.each([
  [0, [2, 1, 0]],
  [3, [4, 2, 0]],
  [5, [6, 3, 0]],
  [100, [100, 50, 0]],
  [23_400, [30_000, 15_000, 0]],
])('scales a largest count of %d to the ticks %j', (count, expected) => {
  expect(getAxisTicks([{ receivedCount: 0, completedCount: count }])).toEqual(
    expected,
  );
});

test.each([
  [-0.2, 0],
  [0.5, 3],
  [1.3, 6],
])('maps the position %d to bucket %d of seven', (fraction, expected) => {
  expect(getBucketIndex(fraction, 7)).toBe(expected);
});

test('labels the middle day of each five in the 30-day period', () => {
  const buckets = Array.from({ length: 10 }, (_, index) => ({
    startDate: `2027-01-1${index}`,
  }));
  expect(listAxisLabels({ period: 'month', buckets })).toEqual(['12', '17']);
});
