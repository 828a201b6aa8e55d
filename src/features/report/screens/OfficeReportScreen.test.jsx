import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOfficeReport } from '../../../../testkit/adminFactories';
import { renderAsAdministrator } from '../../../../testkit/administration';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { pressButton, pressControl } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import { ApiError } from '../../../api/ApiError';

const report = buildOfficeReport();

function renderReport(result = report) {
  return renderAsAdministrator({
    route: ['OfficeReport'],
    routes: { 'GET /reports/office': result },
  });
}

test.each([
  ['median days to ready', '1.4'],
  ['share on time', '96%'],
  ['backlog by state', 'Awaiting payment'],
  ['returned attachment', 'Family card'],
  ['returned profile field', 'Date of birth'],
  ['fees paid', 'Rp2.150.000'],
])('shows the %s', async (_figureName, text) => {
  await renderReport();
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('describes the chart to screen readers', async () => {
  await renderReport();
  expect(
    await screen.findByRole('img', { name: /412 received · 390 completed/ }),
  ).toBeOnTheScreen();
});

test('limits the back swipe to the screen edge', async () => {
  const { navigation } = await renderReport();
  expect(navigation.getCurrentOptions().fullScreenGestureEnabled).toBe(false);
});

test('shows the counts of a touched bucket', async () => {
  await renderReport();
  const plot = await screen.findByTestId('bar-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 140 } });
  expect(screen.getByText('300 received · 290 completed')).toBeOnTheScreen();
});

test('shows the buckets as a table', async () => {
  await renderReport();
  await pressButton('Table');
  expect(
    screen.getByRole('row', {
      name: 'Thu 7 Jan: 300 received · 290 completed',
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['30 days', 'month'],
  ['12 months', 'year'],
])('requests the period of %s', async (label, period) => {
  const { server } = await renderReport();
  await pressControl('tab', label);
  await screen.findByText('96%');
  expect(server.getRequests('GET /reports/office').at(-1).params).toEqual({
    period,
  });
});

test('exports the chosen period', async () => {
  const { adapters } = await renderReport();
  await pressControl('tab', '30 days');
  await pressButton('Export spreadsheet');
  await waitFor(() =>
    expect(adapters.downloads.downloadAndShare).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'https://lontar.example/reports/office/export?period=month',
        fileName: 'report-30-days-2027-01-08.xlsx',
      }),
    ),
  );
});

test('reports a failed export', async () => {
  const { adapters } = await renderReport();
  adapters.downloads.downloadAndShare.mockRejectedValue(new ApiError());
  await pressButton('Export spreadsheet');
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('disables the export offline', async () => {
  await renderReport();
  await setOnline(false);
  expect(
    screen.getByRole('button', { name: 'Export spreadsheet' }),
  ).toBeDisabled();
});

test('leads to the refunds due', async () => {
  await renderReport();
  await pressButton('2 refunds due');
  expect(await screen.findByRole('tab', { name: 'Due' })).toBeOnTheScreen();
});

test('replaces the chart of a period without applications', async () => {
  await renderReport({ ...report, receivedCount: 0, completedCount: 0 });
  expect(await screen.findByText('Nothing in this period')).toBeOnTheScreen();
});

test('shows a skeleton while the report loads', async () => {
  await renderReport(PENDING_RESPONSE);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry when the report fails to load', async () => {
  await renderReport(buildProblem(503, 'service_unavailable'));
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
