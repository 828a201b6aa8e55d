import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testkit/interactions';
import { renderQueue } from '../../../../testkit/renderAsOfficer';
import { buildQueuePage } from '../../../../testkit/staffFactories';

async function renderEmptyReviewSegment(countOverrides) {
  const counts = {
    review: 0,
    overdue: 0,
    production: 0,
    readyToPrint: 0,
    delivery: 0,
    ...countOverrides,
  };
  await renderQueue([], { 'GET /queue': buildQueuePage([], { counts }) });
  await screen.findByText('All caught up');
}

test.each([
  ['Production', { production: 2, readyToPrint: 1 }],
  ['Delivery', { delivery: 2 }],
])('leads to %s when it has work', async (segmentName, counts) => {
  await renderEmptyReviewSegment(counts);
  await pressButton(`Go to ${segmentName}`);
  expect(
    await screen.findByRole('tab', { name: `${segmentName} 2` }),
  ).toBeSelected();
});

test('does not lead to applications that wait for the resident', async () => {
  await renderEmptyReviewSegment({ production: 2 });
  expect(screen.queryByText(/^Go to/)).toBeNull();
});
