import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildOffice } from '../../../../testkit/factories';
import { buildProblem, NETWORK_FAILURE } from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { renderApp } from '../../../../testkit/renderApp';

const lockoutProblem = buildProblem(429, 'too_many_attempts', {
  headers: { 'retry-after': '900' },
});

async function requestCodeWithResult(result) {
  const app = await renderApp({
    profile: null,
    routes: { 'POST /auth/request-code': result },
  });
  await fillInput('Phone number', '0812-0000-0001');
  await pressButton('Send code');
  return app;
}

test('leads to code entry once the code is sent', async () => {
  await requestCodeWithResult({ resendAfterSeconds: 60 });
  expect(await screen.findByText('Check your messages')).toBeOnTheScreen();
});

test('leads to code entry when a code was sent moments ago', async () => {
  await requestCodeWithResult(
    buildProblem(429, 'resend_cooldown', { headers: { 'retry-after': '41' } }),
  );
  expect(await screen.findByText('Resend in 0:41')).toBeOnTheScreen();
});

test('keeps the typed number when the server is unreachable', async () => {
  await requestCodeWithResult(NETWORK_FAILURE);
  expect(
    await screen.findByText(/Check your connection and try again/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
    '0812-0000-0001',
  );
});

test('shows a refused number as a field error', async () => {
  await requestCodeWithResult(buildProblem(422, 'validation_failed'));
  expect(
    await screen.findByText(/Enter an Indonesian mobile number/),
  ).toBeOnTheScreen();
});

test('shows a field error for an empty number', async () => {
  await renderApp({ profile: null });

  await pressButton('Send code');

  expect(
    await screen.findByText(/Enter an Indonesian mobile number/),
  ).toBeOnTheScreen();
});

test('sends a trimmed email address although the number is empty', async () => {
  const { server } = await renderApp({
    profile: null,
    routes: { 'POST /auth/request-code': { resendAfterSeconds: 60 } },
  });
  await pressControl('tab', 'Email');
  await fillInput('Email', ' siti@example.com ');

  await pressButton('Send code');

  await screen.findByLabelText('6-digit code');
  const [{ body }] = server.getRequests('POST /auth/request-code');
  expect(body.identifier).toBe('siti@example.com');
});

test('keeps the typed number after switching to email and back', async () => {
  await renderApp({ profile: null });
  await fillInput('Phone number', '0812');

  await pressControl('tab', 'Email');
  await pressControl('tab', 'Phone number');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0812');
});

test('ignores the Send key while the number is locked out', async () => {
  const { server } = await requestCodeWithResult(lockoutProblem);
  await screen.findByText(/Try again in/);

  await fireEventAsync(screen.getByLabelText('Phone number'), 'submitEditing');

  expect(server.getRequests('POST /auth/request-code')).toHaveLength(1);
});

test('allows another number while the first is locked out', async () => {
  await requestCodeWithResult(lockoutProblem);
  await screen.findByText(/Try again in/);

  await fillInput('Phone number', '0812-0000-0002');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('offers email only when the office has no SMS gateway', async () => {
  await renderApp({
    profile: null,
    routes: { 'GET /office': buildOffice({ signInMethods: ['email'] }) },
  });
  await waitFor(() => expect(screen.queryByText('Phone number')).toBeNull());
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('switches the language', async () => {
  await renderApp({ profile: null });
  await pressButton('Language');
  await pressControl('radio', 'Bahasa Indonesia');
  expect(
    await screen.findByRole('button', { name: 'Kirim kode' }),
  ).toBeOnTheScreen();
});

test('opens the privacy notice, which names the office', async () => {
  await renderApp({ profile: null });
  await pressButton('Privacy notice');
  expect(await screen.findByText('Jl. Merdeka 1')).toBeOnTheScreen();
});
