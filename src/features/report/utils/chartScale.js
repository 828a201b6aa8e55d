import { formatWithPattern } from '../../../utils/dates';

export const CHART_SERIES = [
  { name: 'received', countKey: 'receivedCount', color: 'info' },
  { name: 'completed', countKey: 'completedCount', color: 'selected' },
];

const TICK_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

// Each labelInterval is odd and divides the bucket count, so a label is centred under its bucket.
const formatsByPeriod = {
  week: { labelInterval: 1, axisPattern: 'EEE', pattern: 'EEE d MMM' },
  month: { labelInterval: 5, axisPattern: 'd', pattern: 'EEE d MMM' },
  year: { labelInterval: 1, axisPattern: 'MMMMM', pattern: 'MMM yyyy' },
};

/** Returns three round integers from the top of the axis to zero. The first is at least the largest count. */
export function getAxisTicks(buckets) {
  const counts = buckets.flatMap(bucket =>
    CHART_SERIES.map(({ countKey }) => bucket[countKey]),
  );
  const minimumStep = Math.max(...counts, 2) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = TICK_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
    candidate => Number.isInteger(candidate) && candidate >= minimumStep,
  );
  return [step * 2, step, 0];
}

export function listAxisLabels({ period, buckets }) {
  const { labelInterval, axisPattern } = formatsByPeriod[period];
  return buckets
    .filter((_, index) => index % labelInterval === (labelInterval - 1) / 2)
    .map(({ startDate }) => formatWithPattern(startDate, axisPattern));
}

export function formatBucketDate(period, { startDate }) {
  return formatWithPattern(startDate, formatsByPeriod[period].pattern);
}

/** `fraction` is a touch's position across the plot, and leaves 0 to 1 when a drag passes an edge. */
export function getBucketIndex(fraction, bucketCount) {
  return Math.min(
    Math.max(Math.floor(fraction * bucketCount), 0),
    bucketCount - 1,
  );
}

export function formatDateRange({ period, buckets }) {
  return [buckets[0], buckets.at(-1)]
    .map(bucket => formatBucketDate(period, bucket))
    .join(' – ');
}
