import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCredentials } from '../../../../testkit/factories';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { fillInput, pressButton } from '../../../../testkit/interactions';
import { advanceTime, renderApp } from '../../../../testkit/renderApp';
import { selectUid } from '../../../store/slices/authSlice';

function renderCodeEntry(verifyResult) {
  return renderApp({
    profile: null,
    route: [
      'CodeEntry',
      { method: 'phone', identifier: '081200000001', resendAfterSeconds: 60 },
    ],
    routes: { 'POST /auth/verify': verifyResult, 'GET /me': PENDING_RESPONSE },
  });
}

test('signs in with a pasted code that contains a space', async () => {
  const { runtime, server } = await renderCodeEntry(buildCredentials());

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482 913');

  await waitFor(() =>
    expect(selectUid(runtime.store.getState())).toBe('resident-1'),
  );
  expect(server.getRequests('POST /auth/verify')[0].body.code).toBe('482913');
});

test('clears a wrong code and says why', async () => {
  await renderCodeEntry(buildProblem(400, 'invalid_code'));

  await fillInput('6-digit code', '000000');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('counts down the wait after too many attempts', async () => {
  await renderCodeEntry(
    buildProblem(429, 'too_many_attempts', {
      headers: { 'retry-after': '900' },
    }),
  );
  await fillInput('6-digit code', '000000');
  await screen.findByText(/Try again in 15:00/);

  await advanceTime(60_000);

  expect(screen.getByText(/Try again in 14:00/)).toBeOnTheScreen();
});

test('hides a connection error while the code is sent again', async () => {
  const { server } = await renderCodeEntry(NETWORK_FAILURE);
  await fillInput('6-digit code', '482913');
  await screen.findByText(/Check your connection/);
  server.setRoutes({ 'POST /auth/verify': PENDING_RESPONSE });

  await pressButton('Verify');

  expect(screen.queryByText(/Check your connection/)).toBeNull();
});

test('offers no resend during the cooldown', async () => {
  await renderCodeEntry();
  await advanceTime(59_000);
  expect(screen.getByText('Resend in 0:01')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

test('offers a resend after the cooldown', async () => {
  await renderCodeEntry();
  await advanceTime(61_000);
  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('restarts the cooldown after a resend', async () => {
  const { server } = await renderCodeEntry();
  server.setRoutes({ 'POST /auth/request-code': { resendAfterSeconds: 60 } });
  await advanceTime(61_000);

  await pressButton('Resend code');

  expect(await screen.findByText('Resend in 1:00')).toBeOnTheScreen();
});
