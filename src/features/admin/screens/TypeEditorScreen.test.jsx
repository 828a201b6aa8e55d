import { act, screen } from '@testing-library/react-native';
import {
  renderTypeEditor,
  UPDATE_TYPE_ROUTE,
} from '../../../../testkit/administration';
import { buildOffice } from '../../../../testkit/factories';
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
import { setOnline } from '../../../../testkit/renderApp';

test('saves the details of a new type', async () => {
  const { saveType } = await renderTypeEditor({ isNew: true });
  await fillInput('Name in Indonesian', 'Akta Perkawinan');
  await fillInput('Name in English', 'Marriage certificate');
  await fillInput('Working days until ready', '5');
  await fillInput('Fee', 'Rp 50.000');
  await fillInput('Instructions in Indonesian', 'Bawa dua saksi.');
  expect(await saveType()).toMatchObject({
    code: 'OTHER',
    name: { id: 'Akta Perkawinan', en: 'Marriage certificate' },
    instructions: { id: 'Bawa dua saksi.' },
    serviceDays: 5,
    fee: 50000,
    active: true,
  });
});

test('offers no category for a stored type', async () => {
  await renderTypeEditor();
  await screen.findByLabelText('Fee');
  expect(screen.queryByText('Category')).toBeNull();
});

test('cites the law beside the fee', async () => {
  await renderTypeEditor();
  expect(await screen.findByText(/articles 79A and 95B/)).toBeOnTheScreen();
});

test.each([
  ['Name in Indonesian', ' ', 'This is required.'],
  ['Working days until ready', '0', 'Enter a number from 1 to 30.'],
  ['Working days until ready', '31', 'Enter a number from 1 to 30.'],
  ['Fee', '100000001', 'This is above the maximum.'],
  ['Instructions in English', 'Bring it.', 'Write this in Indonesian too.'],
])('refuses %s set to %j', async (label, text, expectedMessage) => {
  await renderTypeEditor();
  await fillInput(label, text);
  await pressButton('Save');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses a fee when the office has no payment gateway', async () => {
  await renderTypeEditor({
    routes: { 'GET /office': buildOffice({ paymentsEnabled: false }) },
  });
  await screen.findByText(/Keep this at Rp0/);
  await pressButton('Save');
  expect(await screen.findByText(/the fee must be Rp0/)).toBeOnTheScreen();
});

test('returns to Details when a hidden detail is invalid', async () => {
  await renderTypeEditor({ isNew: true, section: 'Form' });
  await pressButton('Save');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('shows a duplicate name as a field error', async () => {
  const problem = buildProblem(422, 'validation_failed', {
    fields: { 'name.id': 'duplicate' },
  });
  await renderTypeEditor({
    section: 'Form',
    routes: { [UPDATE_TYPE_ROUTE]: problem },
  });
  await pressButton('Save');
  expect(
    await screen.findByText('Another document type has this name.'),
  ).toBeOnTheScreen();
});

test('keeps the edits when the server is unreachable', async () => {
  await renderTypeEditor({ routes: { [UPDATE_TYPE_ROUTE]: NETWORK_FAILURE } });
  await fillInput('Fee', '10000');
  await pressButton('Save');
  await screen.findByText(/Check your connection/);
  expect(screen.getByLabelText('Fee')).toHaveDisplayValue('Rp10.000');
});

test('asks before leaving with a removed field unsaved', async () => {
  await renderTypeEditor();
  await pressControl('tab', 'Form');
  await pressButton(/Place of birth/);
  await pressButton('Remove field');
  await pressButton('Remove');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each(['Preview', /Place of birth/])(
  'does not open %s while saving',
  async buttonName => {
    const { navigation } = await renderTypeEditor({
      section: 'Form',
      routes: { [UPDATE_TYPE_ROUTE]: PENDING_RESPONSE },
    });
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });
    await pressButton(buttonName);
    expect(navigation.getCurrentRoute().name).toBe('TypeEditor');
  },
);

test('keeps the edits after the system back action closes a nested screen', async () => {
  const { navigation, saveType } = await renderTypeEditor();
  await fillInput('Fee', '10000');
  await pressButton('Preview');
  await act(async () => navigation.goBack());
  expect((await saveType()).fee).toBe(10000);
});

test('disables Save offline', async () => {
  await renderTypeEditor();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('returns to the unchanged list after Discard', async () => {
  await renderTypeEditor();
  await fillInput('Fee', '10000');
  await pressButton('Back');
  await pressButton('Discard');
  expect(
    await screen.findByRole('button', { name: /Rp25\.000/ }),
  ).toBeOnTheScreen();
});
