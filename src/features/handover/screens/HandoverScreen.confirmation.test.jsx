import { fireEvent, screen } from '@testing-library/react-native';
import {
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';
import {
  COLLECT_ROUTE,
  renderHandover,
  scanPayload,
  usedCodeProblem,
} from '../../../../testkit/renderHandover';

const NEXT_PAYLOAD = 'LONTAR:PICKUP:ABCD2345';

test('consumes the code with one press', async () => {
  const { getRequestBodies } = await renderHandover();
  await scanPayload();
  await pressButton('Confirm handover');
  expect(await screen.findByText('Collected by Siti Rahma')).toBeOnTheScreen();
  expect(getRequestBodies(COLLECT_ROUTE)).toEqual([{ pickupCode: '7KQ4M9XD' }]);
});

test('records who collected on the resident’s behalf', async () => {
  const { user } = await renderHandover();
  await scanPayload();
  await user.press(await screen.findByLabelText(/Someone else/));
  await user.paste(screen.getByLabelText('Collector’s name'), 'Joko Rahma');
  await pressButton('Confirm handover');
  expect(await screen.findByText('Collected by Joko Rahma')).toBeOnTheScreen();
});

test('needs no collector’s name once that option is cleared', async () => {
  const { user } = await renderHandover();
  await scanPayload();
  await user.press(await screen.findByLabelText(/Someone else/));
  await pressButton('Confirm handover');
  await screen.findByText('This is required.');
  await user.press(screen.getByLabelText(/Someone else/));
  await pressButton('Confirm handover');
  expect(await screen.findByText('Collected by Siti Rahma')).toBeOnTheScreen();
});

test('reports a code that a colleague used after the scan', async () => {
  await renderHandover({
    [COLLECT_ROUTE]: usedCodeProblem,
  });
  await scanPayload();
  await pressButton('Confirm handover');
  expect(await screen.findByText('Code already used')).toBeOnTheScreen();
});

test('is disabled offline', async () => {
  await renderHandover();
  await scanPayload();
  const button = await screen.findByLabelText('Confirm handover');
  await setOnline(false);
  expect(button).toBeDisabled();
});

test('ignores Android’s back button while its request is in flight', async () => {
  await renderHandover({ [COLLECT_ROUTE]: PENDING_RESPONSE });
  await scanPayload();
  await pressButton('Confirm handover');
  fireEvent(await screen.findByRole('button', { busy: true }), 'requestClose');
  expect(screen.getByText('Valid code')).toBeOnTheScreen();
});

test('does not carry its failure to the next code', async () => {
  await renderHandover({ [COLLECT_ROUTE]: NETWORK_FAILURE });
  await scanPayload();
  await pressButton('Confirm handover');
  await screen.findByText(/can’t reach the office’s server/);
  await pressButton('Scan another');
  await scanPayload(NEXT_PAYLOAD);
  await screen.findByText('Valid code');
  expect(screen.queryByText(/can’t reach the office’s server/)).toBeNull();
});

describe('a completed handover', () => {
  async function completeHandover() {
    await renderHandover();
    await scanPayload();
    await pressButton('Confirm handover');
    await screen.findByText('Handover complete');
  }

  test('says that the camera is ready', async () => {
    await completeHandover();
    expect(screen.getByText(/ready for the next code/)).toBeOnTheScreen();
  });

  test('is replaced by the next resident’s code without a press', async () => {
    await completeHandover();
    await advanceTime(5000);
    await scanPayload(NEXT_PAYLOAD);
    expect(await screen.findByText('Valid code')).toBeOnTheScreen();
  });

  test('is shown although the next code is already in view', async () => {
    await completeHandover();
    await scanPayload(NEXT_PAYLOAD);
    await advanceTime(100);
    expect(screen.getByText('Handover complete')).toBeOnTheScreen();
  });

  test.each([
    ['its own code', 'LONTAR:PICKUP:7KQ4M9XD'],
    ['a foreign QR code', 'https://example.com/menu'],
  ])('is not replaced by %s', async (_description, payload) => {
    await completeHandover();
    await advanceTime(5000);
    await scanPayload(payload);
    await advanceTime(100);
    expect(screen.getByText('Handover complete')).toBeOnTheScreen();
  });
});
