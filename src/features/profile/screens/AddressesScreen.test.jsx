import { screen } from '@testing-library/react-native';
import { createAddressRoutes } from '../../../../testkit/addressRoutes';
import { buildAddress, buildAddressInput } from '../../../../testkit/factories';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { fillInputs, pressButton } from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';

const HOME_ADDRESS_TEXT = 'Jl. Melati 12, Caturtunggal, Depok 55281';
const DELETE_ROUTE = 'DELETE /me/addresses/address-1';

function renderAddresses(addresses, routes) {
  return renderApp({
    route: ['Addresses'],
    routes: { ...createAddressRoutes(addresses), ...routes },
  });
}

describe('list', () => {
  test('shows each address', async () => {
    await renderAddresses([buildAddress()]);
    expect(await screen.findByText(HOME_ADDRESS_TEXT)).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    await renderAddresses([], { 'GET /me/addresses': PENDING_RESPONSE });
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('loads after Retry', async () => {
    const { server } = await renderAddresses([], {
      'GET /me/addresses': buildProblem(503, 'service_unavailable'),
    });
    server.setRoutes(createAddressRoutes([]));
    await pressButton('Retry');
    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  });

  test('disables adding at ten addresses and says why', async () => {
    await renderAddresses(
      Array.from({ length: 10 }, (_, index) =>
        buildAddress({ id: `address-${index}` }),
      ),
    );
    expect(await screen.findByText(/up to 10 addresses/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Add an address' }),
    ).toBeDisabled();
  });
});

describe('editor', () => {
  async function renderPrefilledEditor(routes) {
    const app = await renderAddresses([], routes);
    await pressButton('Add an address');
    await pressButton('Use my home address');
    return app;
  }

  test('adds the home address and shows it in the list', async () => {
    const { server } = await renderPrefilledEditor();
    await pressButton('Save address');
    expect(await screen.findByText(HOME_ADDRESS_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('POST /me/addresses')[0].body).toEqual(
      buildAddressInput(),
    );
  });

  test('replaces an edited address in the list', async () => {
    await renderAddresses([buildAddress()]);
    await pressButton('Edit Home');
    await fillInputs({ 'Street address': 'Jl. Kenanga 7' });
    await pressButton('Save address');
    expect(
      await screen.findByText(/^Jl. Kenanga 7, Caturtunggal/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(HOME_ADDRESS_TEXT)).toBeNull();
  });

  test.each(['5528', '552811'])(
    'refuses the postal code %s',
    async postalCode => {
      const { server } = await renderPrefilledEditor();
      await fillInputs({ 'Postal code': postalCode });
      await pressButton('Save address');
      expect(
        await screen.findByText('Enter the 5-digit postal code.'),
      ).toBeOnTheScreen();
      expect(server.getRequests('POST /me/addresses')).toEqual([]);
    },
  );

  test('removes spaces from a postal code', async () => {
    await renderPrefilledEditor();
    await fillInputs({ 'Postal code': ' 40 135' });
    expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('40135');
  });

  test('keeps the values when saving fails', async () => {
    await renderPrefilledEditor({
      'POST /me/addresses': NETWORK_FAILURE,
    });
    await pressButton('Save address');
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recipient')).toHaveDisplayValue('Siti Rahma');
  });

  test('asks before discarding the values', async () => {
    await renderPrefilledEditor();
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('disables saving while offline', async () => {
    await renderPrefilledEditor();
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Save address' })).toBeDisabled();
  });
});

describe('deletion', () => {
  async function renderConfirmation(routes) {
    const app = await renderAddresses([buildAddress()], routes);
    await pressButton('Delete Home');
    return app;
  }

  test('removes the address after confirmation', async () => {
    const { server } = await renderConfirmation();
    await pressButton('Delete address');
    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
    expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  test('sends nothing after Cancel', async () => {
    const { server } = await renderConfirmation();
    await pressButton('Keep address');
    expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
  });

  test('removes an address that the server has already deleted', async () => {
    await renderConfirmation({
      [DELETE_ROUTE]: buildProblem(404, 'not_found'),
    });
    await pressButton('Delete address');
    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  });

  test('shows a failure in the sheet', async () => {
    await renderConfirmation({
      [DELETE_ROUTE]: NETWORK_FAILURE,
    });
    await pressButton('Delete address');
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});
