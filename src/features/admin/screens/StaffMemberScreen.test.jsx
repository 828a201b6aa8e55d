import { screen } from '@testing-library/react-native';
import {
  administrator,
  buildStaffMember,
} from '../../../../testkit/adminFactories';
import { renderAsAdministrator } from '../../../../testkit/administration';
import { buildProblem } from '../../../../testkit/fakeServer';
import { pressButton, pressControl } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';

const officer = buildStaffMember();
const otherAdministrator = buildStaffMember({ role: 'admin' });

async function renderMember(member, colleague, patchResult) {
  await renderAsAdministrator({
    route: ['Staff'],
    routes: {
      'GET /staff': { items: [member, colleague] },
      [`PATCH /staff/${member.uid}`]:
        patchResult ?? (({ body }) => ({ ...member, ...body })),
    },
  });
  await pressButton(new RegExp(member.fullName));
}

test('promotes an officer after confirmation', async () => {
  await renderMember(officer, administrator);
  await pressControl('radio', /Administrator/);
  await pressButton('Change role');
  expect(
    await screen.findByRole('radio', { name: /Administrator/, checked: true }),
  ).toBeOnTheScreen();
});

test('deactivates an officer after confirmation', async () => {
  await renderMember(officer, administrator);
  await pressButton('Deactivate account');
  await pressButton('Deactivate');
  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('reactivates an officer after confirmation', async () => {
  await renderMember({ ...officer, active: false }, administrator);
  await pressButton('Reactivate account');
  await pressButton('Reactivate');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('offers no removal of the last active administrator', async () => {
  await renderMember(administrator, { ...otherAdministrator, active: false });
  expect(
    screen.getByRole('button', { name: 'Deactivate account' }),
  ).toBeDisabled();
  expect(screen.queryByRole('radio', { name: /Officer/ })).toBeNull();
});

test('shows the refusal when the server finds no other administrator', async () => {
  await renderMember(
    administrator,
    otherAdministrator,
    buildProblem(409, 'last_administrator'),
  );
  await pressButton('Deactivate account');
  await pressButton('Deactivate');
  expect(
    await screen.findByText(/at least one active administrator/),
  ).toBeOnTheScreen();
});

test('closes the administration screens after a self-demotion', async () => {
  await renderMember(administrator, otherAdministrator);
  await pressControl('radio', /Officer/);
  await pressButton('Change role');
  await pressControl('tab', 'Settings');
  expect(screen.getByText('Officer')).toBeOnTheScreen();
});

test('signs out after a self-deactivation', async () => {
  await renderMember(administrator, otherAdministrator);
  await pressButton('Deactivate account');
  await pressButton('Deactivate');
  expect(
    await screen.findByRole('button', { name: 'Send code' }),
  ).toBeOnTheScreen();
});

test('disables deactivation offline', async () => {
  await renderMember(officer, administrator);
  await setOnline(false);
  expect(
    screen.getByRole('button', { name: 'Deactivate account' }),
  ).toBeDisabled();
});
