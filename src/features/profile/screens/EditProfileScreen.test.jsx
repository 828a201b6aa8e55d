import { screen } from '@testing-library/react-native';
import { buildApplicant, buildProfile } from '../../../../testkit/factories';
import {
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { fillInputs, pressButton } from '../../../../testkit/interactions';
import { NIK_LABEL } from '../../../../testkit/profileSetup';
import { renderApp, setOnline } from '../../../../testkit/renderApp';

async function renderEditor({
  profile,
  saveResult = ({ body }) => buildProfile(body),
} = {}) {
  const app = await renderApp({
    route: ['EditProfile'],
    profile,
    routes: { 'PUT /me': saveResult },
  });
  await screen.findByLabelText('Village');
  return app;
}

async function renderAndSaveFields(valuesByLabel, options) {
  const { server } = await renderEditor(options);
  await fillInputs(valuesByLabel);
  await pressButton('Save profile');
  return server.getRequests('PUT /me');
}

test('sends the changed field with the saved ones', async () => {
  const [request] = await renderAndSaveFields({ Address: 'Jl. Kenanga 7' });
  expect(request.body).toEqual(
    buildApplicant({ addressLine: 'Jl. Kenanga 7', phone: '0812 0000 0001' }),
  );
});

test('returns to the previous screen, which shows the new name', async () => {
  await renderAndSaveFields({ 'Full name': 'Siti Rahmawati' });
  expect(await screen.findByText('Siti Rahmawati')).toBeOnTheScreen();
});

test.each(['Sukarti', "Nur'aini", 'Dr. Ma’ruf, S.Pd.'])(
  'saves the name %s unchanged',
  async fullName => {
    const [request] = await renderAndSaveFields({ 'Full name': fullName });
    expect(request.body.fullName).toBe(fullName);
  },
);

test('saves a NIK with another region and birth date as a string of digits', async () => {
  const [request] = await renderAndSaveFields({
    [NIK_LABEL]: '999999-450692-9001',
  });
  expect(request.body.nik).toBe('9999994506929001');
});

test('asks for a village when the saved one is no longer listed', async () => {
  const requests = await renderAndSaveFields(
    {},
    { profile: buildProfile({ village: 'Desa Lama' }) },
  );
  expect(
    await screen.findByText('Choose one from the list.'),
  ).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('shows a busy button while saving', async () => {
  await renderAndSaveFields({}, { saveResult: PENDING_RESPONSE });
  expect(
    await screen.findByRole('button', { name: 'Save profile', busy: true }),
  ).toBeDisabled();
});

test('keeps the typed text when saving fails', async () => {
  await renderAndSaveFields(
    { 'Full name': 'Siti Rahmawati' },
    { saveResult: NETWORK_FAILURE },
  );
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
    'Siti Rahmawati',
  );
});

test('asks before discarding changes', async () => {
  await renderEditor();
  await fillInputs({ 'Full name': 'Siti Rahmawati' });
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves at once when nothing changed', async () => {
  await renderEditor();
  await pressButton('Back');
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test('disables saving offline', async () => {
  await renderEditor();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled();
});

test('shows the reconnect banner offline, not the sync banner', async () => {
  await renderEditor();
  await setOnline(false);
  expect(screen.getByText('Offline – reconnect to continue')).toBeOnTheScreen();
});
