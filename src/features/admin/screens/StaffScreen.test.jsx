import { screen } from '@testing-library/react-native';
import {
  administrator,
  buildStaffMember,
} from '../../../../testkit/adminFactories';
import { renderAsAdministrator } from '../../../../testkit/administration';
import { buildOffice } from '../../../../testkit/factories';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';

function renderStaff(routes) {
  return renderAsAdministrator({ route: ['Staff'], routes });
}

async function fillNewMember(identifier) {
  await pressButton('Add a staff member');
  await fillInput('Full name', 'Dewi Lestari');
  await fillInput(/^Email/, identifier);
}

test('shows a skeleton while the staff load', async () => {
  await renderStaff({ 'GET /staff': PENDING_RESPONSE });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry when the staff fail to load', async () => {
  await renderStaff({ 'GET /staff': buildProblem(503, 'service_unavailable') });
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('invites the only staff member to add officers', async () => {
  await renderStaff({ 'GET /staff': { items: [administrator] } });
  expect(await screen.findByText('It’s just you so far')).toBeOnTheScreen();
});

test('creates a staff member with the chosen role', async () => {
  const { server } = await renderStaff({
    'POST /staff': ({ body }) => buildStaffMember(body),
  });
  await fillNewMember('dewi@example.com');
  await pressControl('radio', /Administrator/);
  await pressButton('Create account');
  await screen.findByText('Dewi Lestari can now sign in');
  expect(server.getRequests('POST /staff')[0].body).toEqual({
    fullName: 'Dewi Lestari',
    identifier: 'dewi@example.com',
    role: 'admin',
  });
});

test('lists a staff member after creation', async () => {
  const member = buildStaffMember({ fullName: 'Dewi Lestari' });
  const { server } = await renderStaff({ 'POST /staff': member });
  await fillNewMember('dewi@example.com');
  server.setRoutes({ 'GET /staff': { items: [member, administrator] } });
  await pressButton('Create account');
  expect(
    await screen.findByRole('button', { name: /Dewi Lestari/ }),
  ).toBeOnTheScreen();
});

test.each([
  [/Another account already uses/, buildProblem(409, 'identifier_in_use')],
  [
    /Enter an email address or/,
    buildProblem(422, 'validation_failed', {
      fields: { identifier: 'invalid' },
    }),
  ],
])('shows %s beside a refused identifier', async (message, problem) => {
  await renderStaff({ 'POST /staff': problem });
  await fillNewMember('dewi@example');
  await pressButton('Create account');
  expect(await screen.findByHintText(message)).toHaveDisplayValue(
    'dewi@example',
  );
});

test('refuses a phone number when the office has no SMS gateway', async () => {
  await renderStaff({
    'GET /office': buildOffice({ signInMethods: ['email'] }),
  });
  await fillNewMember('0812 0000 0002');
  await pressButton('Create account');
  expect(await screen.findByText(/by email only/)).toBeOnTheScreen();
});
