import { fireEvent, screen } from '@testing-library/react-native';
import { buildPermission } from '../../../../testkit/fakeFileAdapters';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';
import {
  COLLECT_ROUTE,
  LOOKUP_ROUTE,
  renderHandover,
  scanPayload,
  usedCodeProblem,
} from '../../../../testkit/renderHandover';
import { buildStaffApplication } from '../../../../testkit/staffFactories';

const unknownCodeProblem = buildProblem(404, 'pickup_code_unknown');

async function scanThirtyTimesInOneSecond() {
  for (let scanIndex = 0; scanIndex < 30; scanIndex += 1) {
    await scanPayload();
    await advanceTime(33);
  }
}

async function submitTypedCode(text) {
  await pressButton('Type the code');
  await fillInput('Pickup code', text);
  await pressButton('Check code');
}

describe('a scan', () => {
  test('shows the identity to match without consuming the code', async () => {
    const { getRequestBodies } = await renderHandover();
    await scanPayload();
    expect(await screen.findByText('3404 0752 0390 9001')).toBeOnTheScreen();
    expect(getRequestBodies(COLLECT_ROUTE)).toEqual([]);
  });

  test.each([
    ['Checking the code', PENDING_RESPONSE],
    ['Code not found', unknownCodeProblem],
    ['Code already used', usedCodeProblem],
    [/Handed over on 7 Jan, 20:00 by Rina Wijaya/, usedCodeProblem],
  ])('shows the result %s', async (expectedText, result) => {
    await renderHandover({ [LOOKUP_ROUTE]: result });
    await scanPayload();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the application of a used code', async () => {
    await renderHandover({
      [LOOKUP_ROUTE]: usedCodeProblem,
    });
    await scanPayload();
    await pressButton('View application');
    expect(await screen.findByText('History')).toBeOnTheScreen();
  });

  test('does not send the payload of a foreign QR code to the server', async () => {
    const { getRequestBodies } = await renderHandover();
    await scanPayload('https://example.com/menu');
    expect(screen.getByText('Not a Lontar code')).toBeOnTheScreen();
    expect(getRequestBodies(LOOKUP_ROUTE)).toEqual([]);
  });

  test('is retried after a network failure', async () => {
    const { server } = await renderHandover({
      [LOOKUP_ROUTE]: NETWORK_FAILURE,
    });
    await scanPayload();
    await screen.findByText('We couldn’t check the code');
    server.setRoutes({
      [LOOKUP_ROUTE]: buildStaffApplication('ReadyForPickup'),
    });
    await pressButton('Retry');
    expect(await screen.findByText('Valid code')).toBeOnTheScreen();
  });

  test('makes one lookup for 30 callbacks in one second', async () => {
    const { server } = await renderHandover();
    await scanThirtyTimesInOneSecond();
    expect(server.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
  });

  test('ignores a code that stays in view after its handover', async () => {
    const { server } = await renderHandover();
    await scanPayload();
    await advanceTime(10_000);
    await pressButton('Confirm handover');
    await screen.findByText('Handover complete');
    await scanPayload();
    await pressButton('Scan another');
    await scanThirtyTimesInOneSecond();
    expect(server.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
  });

  test('reads each of two codes that stay in view once', async () => {
    const { server } = await renderHandover();
    await scanPayload();
    await pressButton('Scan another');
    await scanPayload('https://example.com/menu');
    await pressButton('Scan another');
    await scanPayload();
    expect(server.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
  });

  test('reads the same code again once it has left the view', async () => {
    await renderHandover();
    await scanPayload();
    await pressButton('Scan another');
    await advanceTime(2000);
    await scanPayload();
    expect(await screen.findByText('Valid code')).toBeOnTheScreen();
  });

  test('reads a second code after a change of tab', async () => {
    const { getRequestBodies } = await renderHandover();
    await scanPayload();
    await pressButton('Scan another');
    await pressControl('tab', 'Queue');
    await pressControl('tab', 'Handover');
    await scanPayload('LONTAR:PICKUP:ABCD2345');
    await screen.findByText('Valid code');
    expect(getRequestBodies(LOOKUP_ROUTE)).toEqual([
      { pickupCode: '7KQ4M9XD' },
      { pickupCode: 'ABCD2345' },
    ]);
  });

  test('is ignored offline', async () => {
    const { getRequestBodies } = await renderHandover();
    await setOnline(false);
    await scanPayload();
    expect(getRequestBodies(LOOKUP_ROUTE)).toEqual([]);
  });
});

describe('a typed code', () => {
  test('is accepted while the camera is denied', async () => {
    await renderHandover({}, buildPermission('denied'));
    await submitTypedCode('7KQ4M9XD');
    expect(await screen.findByText('Valid code')).toBeOnTheScreen();
  });

  test('is accepted in any letter case and spacing', async () => {
    const app = await renderHandover();
    await submitTypedCode(' 7kq4 m9xd');
    expect(await screen.findByText('Valid code')).toBeOnTheScreen();
    expect(app.getRequestBodies(LOOKUP_ROUTE)).toEqual([
      { pickupCode: '7KQ4M9XD' },
    ]);
  });

  test('stays in its field when it is unknown', async () => {
    await renderHandover({ [LOOKUP_ROUTE]: unknownCodeProblem });
    await submitTypedCode('7KQ4 M9XD');
    await screen.findByText('No document has this pickup code.');
    expect(screen.getByLabelText('Pickup code')).toHaveDisplayValue(
      '7KQ4 M9XD',
    );
  });
});

describe('the camera', () => {
  test('stops while another tab is shown', async () => {
    await renderHandover();
    await screen.findByTestId('qr-scanner');
    await pressControl('tab', 'Queue');
    expect(
      screen.queryByTestId('qr-scanner', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('turns on its torch', async () => {
    await renderHandover();
    await pressButton('Turn on the light');
    expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
  });

  test('starts once a denied permission is granted', async () => {
    await renderHandover({}, buildPermission('denied'));
    await pressButton('Allow camera');
    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  test('links to the device settings when it cannot ask again', async () => {
    const permission = buildPermission('denied', { canAskAgain: false });
    const { adapters } = await renderHandover({}, permission);
    await pressButton('Open settings');
    expect(adapters.openSettings).toHaveBeenCalled();
  });

  test('restarts after a mount error', async () => {
    await renderHandover();
    fireEvent(await screen.findByTestId('qr-scanner'), 'mountError');
    await pressButton('Retry');
    expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
  });
});
