import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  buildApplicationInState,
  renderApplicationScreen,
} from '../../../../testkit/applications';
import { pressButton } from '../../../../testkit/interactions';
import { setForeground } from '../../../../testkit/renderApp';
import { publishApplication } from '../../../../testkit/socketMessages';

async function renderTicket() {
  const restoreBrightness = jest.fn();
  const app = await renderApplicationScreen(
    'Pickup',
    buildApplicationInState('ReadyForPickup'),
    { adapters: { raiseBrightness: jest.fn(() => restoreBrightness) } },
  );
  await screen.findByRole('img', { name: 'Pickup QR code' });
  return { ...app, restoreBrightness };
}

test('encodes the pickup code in the QR code', async () => {
  await renderTicket();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    'LONTAR:PICKUP:7KQ4M9XD',
  );
});

test('shows the pickup code as text', async () => {
  await renderTicket();

  expect(screen.getByText('7KQ4 M9XD')).toBeOnTheScreen();
});

test('shows the office hours', async () => {
  await renderTicket();

  expect(await screen.findByText(/Mon–Fri\s08:00–15:00/)).toBeOnTheScreen();
});

test('raises the brightness', async () => {
  const { adapters, restoreBrightness } = await renderTicket();

  expect(adapters.raiseBrightness).toHaveBeenCalledTimes(1);
  expect(restoreBrightness).not.toHaveBeenCalled();
});

test.each([['Back'], [/Receipt/]])(
  'restores the brightness after leaving through %s',
  async name => {
    const { restoreBrightness } = await renderTicket();

    await pressButton(name);

    expect(restoreBrightness).toHaveBeenCalledTimes(1);
  },
);

test('restores the brightness when the app leaves the foreground', async () => {
  const { restoreBrightness } = await renderTicket();

  await setForeground(false);

  expect(restoreBrightness).toHaveBeenCalledTimes(1);
});

test('saves the pickup code as the receipt’s PDF', async () => {
  const { adapters } = await renderTicket();

  await pressButton('Save pickup code');

  expect(adapters.downloads.downloadAndShare).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Lontar-KTP-27-00418.pdf' }),
  );
});

test('shows the handover when its live update arrives', async () => {
  const app = await renderTicket();

  await publishApplication(app, buildApplicationInState('Collected'));

  expect(await screen.findByText('Document collected')).toBeOnTheScreen();
});

test('says that there is no code before the document is ready', async () => {
  await renderApplicationScreen('Pickup', buildApplicationInState('Paid'));

  expect(await screen.findByText('No pickup code yet')).toBeOnTheScreen();
});
