import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { buildProblem, NETWORK_FAILURE } from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import { renderAsOfficer } from '../../../../testkit/renderAsOfficer';
import { buildStaffApplication } from '../../../../testkit/staffFactories';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const DISPATCH_ROUTE = 'POST /applications/application-1/dispatch';
const TRACKING_ROUTE = 'POST /applications/application-1/tracking';
const DELIVER_ROUTE = 'POST /applications/application-1/deliver';

function renderDelivery(state, routes) {
  return renderAsOfficer({
    application: buildStaffApplication(state),
    route: ['Delivery', { applicationId: 'application-1' }],
    routes: {
      [DISPATCH_ROUTE]: ({ body }) => buildStaffApplication('Dispatched', body),
      [TRACKING_ROUTE]: ({ body }) => buildStaffApplication('Dispatched', body),
      [DELIVER_ROUTE]: buildStaffApplication('Delivered'),
      ...routes,
    },
  });
}

async function renderFilledDispatchForm(routes) {
  const app = await renderDelivery('Printed', routes);
  await pressControl('radio', 'JNE');
  await fillInput('Tracking number', ' JN123 ');
  return app;
}

test('shows the address and the phone number', async () => {
  await renderDelivery('Printed');
  expect(
    await screen.findByText('Jl. Kenanga 7, Caturtunggal, Depok 55281'),
  ).toBeOnTheScreen();
  expect(screen.getByText('0812 0000 0001')).toBeOnTheScreen();
});

test('calls the applicant', async () => {
  await renderDelivery('Dispatched');
  await pressButton('Call the applicant');
  expect(openURL).toHaveBeenCalledWith('tel:+6281200000001');
});

test('names the officer who dispatched the document', async () => {
  await renderDelivery('Dispatched');
  expect(await screen.findByText(/· Rina Wijaya$/)).toBeOnTheScreen();
});

test('opens the application', async () => {
  await renderDelivery('Dispatched');
  await pressButton(/View application/);
  expect(await screen.findByText('History')).toBeOnTheScreen();
});

test('offers Retry when the application fails to load', async () => {
  await renderDelivery('Printed', {
    'GET /applications/application-1': buildProblem(503, 'service_unavailable'),
  });
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('requires a courier and a tracking number', async () => {
  await renderDelivery('Printed');
  await pressButton('Mark dispatched');
  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

test('dispatches with trimmed values', async () => {
  const { getRequestBodies } = await renderFilledDispatchForm();
  await pressButton('Mark dispatched');
  await screen.findByText('Mark delivered');
  expect(getRequestBodies(DISPATCH_ROUTE)).toEqual([
    { courier: 'JNE', trackingNo: 'JN123' },
  ]);
});

test('keeps the values when the dispatch fails', async () => {
  await renderFilledDispatchForm({
    [DISPATCH_ROUTE]: NETWORK_FAILURE,
  });
  await pressButton('Mark dispatched');
  await screen.findByText(/can’t reach the office’s server/);
  expect(screen.getByLabelText('Courier')).toHaveDisplayValue('JNE');
});

test('asks before typed values are discarded', async () => {
  await renderFilledDispatchForm();
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('corrects the tracking number while Dispatched', async () => {
  const { getRequestBodies } = await renderDelivery('Dispatched');
  await pressButton('Edit');
  await fillInput('Tracking number', 'P999');
  await pressButton('Save correction');
  expect(await screen.findByText('P999')).toBeOnTheScreen();
  expect(getRequestBodies(TRACKING_ROUTE)).toEqual([
    { courier: 'Pos Indonesia', trackingNo: 'P999' },
  ]);
});

test('asks before marking Delivered', async () => {
  const { server } = await renderDelivery('Dispatched');
  await pressButton('Mark delivered');
  expect(screen.getByText('Mark as delivered?')).toBeOnTheScreen();
  expect(server.getRequests(DELIVER_ROUTE)).toHaveLength(0);
});

test('closes the delivery once it is confirmed', async () => {
  await renderDelivery('Dispatched');
  await pressButton('Mark delivered');
  await pressButton('Yes, it’s delivered');
  expect(await screen.findByText('Delivery complete')).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).toBeNull();
});

test.each([
  ['Mark dispatched', 'Printed'],
  ['Mark delivered', 'Dispatched'],
])('disables %s offline', async (name, state) => {
  await renderDelivery(state);
  const button = await screen.findByRole('button', { name });
  await setOnline(false);
  expect(button).toBeDisabled();
});
