import { act, screen } from '@testing-library/react-native';
import {
  buildAddressInput,
  buildApplicant,
  buildDistricts,
  buildProfile,
} from '../../../../testkit/factories';
import {
  buildProblem,
  createDeferredResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import {
  fillInputs,
  pressButton,
  pressControl,
  selectOption,
} from '../../../../testkit/interactions';
import {
  fillIdentityStep,
  renderProfileSetup,
} from '../../../../testkit/profileSetup';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';

const getSaveButton = () =>
  screen.getByRole('button', { name: 'Save profile' });

async function renderStep(options) {
  const app = await renderProfileSetup(options);
  await fillIdentityStep();
  await pressButton('Continue');
  await screen.findByText('Where do you live?');
  return app;
}

async function renderFilledStep(routes) {
  const app = await renderStep({ routes });
  await selectOption('District', 'Depok');
  await selectOption('Village', 'Caturtunggal');
  await fillInputs({ Address: 'Jl. Melati 12' });
  return app;
}

async function saveAndGetBody({ server }) {
  await pressButton('Save profile');
  await screen.findByText('No applications yet');
  return server.getRequests('PUT /me').at(-1).body;
}

test('saves both steps without a delivery address and leads to Home', async () => {
  const body = await saveAndGetBody(await renderFilledStep());
  expect(body).toEqual(buildApplicant({ phone: '0812 0000 0001' }));
});

test.each([
  ['+6281234567890', '0812 3456 7890'],
  ['siti@example.com', ''],
])(
  'signing in as %s prefills the phone number with %p',
  async (identifier, expectedPhone) => {
    await renderStep({ identifier });
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
      expectedPhone,
    );
  },
);

test('keeps the values of both steps after Back and Continue', async () => {
  const app = await renderFilledStep();
  await pressControl('radio', /Same as my home/);
  await fillInputs({ 'Postal code': '55299' });
  await pressButton('Back');
  await pressButton('Continue');
  expect(await saveAndGetBody(app)).toEqual({
    ...buildApplicant({ phone: '0812 0000 0001' }),
    deliveryAddress: buildAddressInput({ postalCode: '55299' }),
  });
});

test('keeps the values of both steps after a restart', async () => {
  const { adapters } = await renderFilledStep();
  await pressControl('radio', /Same as my home/);
  await fillInputs({ 'Postal code': '55299' });
  await screen.unmountAsync();

  const restartedApp = await renderProfileSetup({ adapters });
  await pressButton('Continue');

  expect(await saveAndGetBody(restartedApp)).toEqual({
    ...buildApplicant({ phone: '0812 0000 0001' }),
    deliveryAddress: buildAddressInput({ postalCode: '55299' }),
  });
});

test('drops the stored values once the profile is saved', async () => {
  const app = await renderFilledStep();
  await saveAndGetBody(app);
  expect(app.runtime.store.getState().profileSetup).toEqual({});
});

test('stays on Home when a refetch from before the save arrives late', async () => {
  const app = await renderFilledStep();
  const { response, resolveResponse } = createDeferredResponse();
  app.server.setRoutes({ 'GET /me': response });
  await setOnline(false);
  await advanceTime(60_000);
  await setOnline(true);
  await saveAndGetBody(app);

  await act(async () =>
    resolveResponse(buildProfile({ profileComplete: false })),
  );
  await advanceTime(1000);

  expect(screen.getByText('No applications yet')).toBeOnTheScreen();
});

describe('delivery address', () => {
  test('copies the home address with the postal code of its village', async () => {
    const app = await renderFilledStep();
    await pressControl('radio', /Same as my home/);
    const { deliveryAddress } = await saveAndGetBody(app);
    expect(deliveryAddress).toEqual(buildAddressInput());
  });

  test('may be outside the regency', async () => {
    const app = await renderFilledStep();
    await pressControl('radio', /Another address/);
    await fillInputs({
      'Address name': 'Kos',
      Recipient: 'Siti',
      'Street address': 'Jl. Cisitu 5',
      'Village or ward': 'Dago',
      'District and city': 'Coblong, Bandung',
      'Postal code': '40135',
    });
    const { deliveryAddress } = await saveAndGetBody(app);
    expect(deliveryAddress).toEqual({
      label: 'Kos',
      recipient: 'Siti',
      line: 'Jl. Cisitu 5',
      village: 'Dago',
      district: 'Coblong, Bandung',
      postalCode: '40135',
    });
  });

  test('can be skipped after its fields showed errors', async () => {
    const app = await renderFilledStep();
    await pressControl('radio', /Another address/);
    await pressButton('Save profile');
    await screen.findByText('Enter the 5-digit postal code.');
    await pressControl('radio', /Not now/);
    expect(await saveAndGetBody(app)).not.toHaveProperty('deliveryAddress');
  });
});

describe('regions', () => {
  test('another district needs a new village', async () => {
    const { server } = await renderFilledStep();
    await selectOption('District', 'Gamping');
    await pressButton('Save profile');
    expect(
      await screen.findByText('Choose one from the list.'),
    ).toBeOnTheScreen();
    expect(server.getRequests('PUT /me')).toEqual([]);
  });

  test('choosing the same district keeps the village', async () => {
    const app = await renderFilledStep();
    await selectOption('District', 'Depok');
    expect(await saveAndGetBody(app)).toMatchObject({
      village: 'Caturtunggal',
    });
  });

  test('show a skeleton while they load', async () => {
    await renderStep({ routes: { 'GET /regions': PENDING_RESPONSE } });
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('block saving while none are imported', async () => {
    await renderStep({ routes: { 'GET /regions': { items: [] } } });
    expect(screen.getByText('Villages aren’t listed yet')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test.each([
    ['Check again', { items: [] }],
    ['Retry', buildProblem(503, 'service_unavailable')],
  ])('load after %s', async (buttonName, firstResult) => {
    const { user, server } = await renderStep({
      routes: { 'GET /regions': firstResult },
    });
    const button = await screen.findByRole('button', { name: buttonName });
    server.setRoutes({ 'GET /regions': { items: buildDistricts() } });
    await user.press(button);
    expect(await screen.findByLabelText('District')).toBeOnTheScreen();
  });
});

describe('failed save', () => {
  const buildRefusal = fields => ({
    'PUT /me': buildProblem(422, 'validation_failed', { fields }),
  });

  test('shows a refused phone number beside its field', async () => {
    await renderFilledStep(buildRefusal({ phone: 'invalid' }));
    await pressButton('Save profile');
    expect(
      await screen.findByHintText(/Enter a full phone number/),
    ).toHaveAccessibleName('Phone number');
  });

  test('returns to the first step when one of its fields is refused', async () => {
    await renderFilledStep(buildRefusal({ fullName: 'invalid' }));
    await pressButton('Save profile');
    expect(
      await screen.findByHintText(/doesn’t look right/),
    ).toHaveAccessibleName('Full name');
  });

  test('saves again after a refused field of the first step is corrected', async () => {
    const { server } = await renderFilledStep(
      buildRefusal({ fullName: 'invalid' }),
    );
    await pressButton('Save profile');
    await fillInputs({ 'Full name': 'Siti' });
    await pressButton('Continue');
    await pressButton('Save profile');
    expect(server.getRequests('PUT /me')[1].body.fullName).toBe('Siti');
  });

  test('keeps the values when the server is unreachable', async () => {
    await renderFilledStep({ 'PUT /me': NETWORK_FAILURE });
    await pressButton('Save profile');
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      'Jl. Melati 12',
    );
  });
});

test('disables saving while offline', async () => {
  await renderStep();
  await setOnline(false);
  expect(getSaveButton()).toBeDisabled();
});
