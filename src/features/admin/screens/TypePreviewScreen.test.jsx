import { screen } from '@testing-library/react-native';
import { renderTypeEditor } from '../../../../testkit/administration';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';

async function addTextField(label) {
  await pressButton('Add a field');
  await fillInput('Label in Indonesian', label);
  await pressButton('Done');
}

test('gives each unsaved field its own input', async () => {
  await renderTypeEditor({ section: 'Form' });
  await addTextField('Nama suami');
  await addTextField('Nama istri');
  await pressButton('Preview');
  await fillInput('Nama suami', 'Agus');
  expect(screen.getByLabelText('Nama istri')).toHaveDisplayValue('');
});

test('shows the unsaved fee', async () => {
  await renderTypeEditor();
  await fillInput('Fee', '0');
  await pressButton('Preview');
  expect(await screen.findByText('Free')).toBeOnTheScreen();
});

test('shows an attachment only for its reason', async () => {
  await renderTypeEditor();
  await pressButton('Preview');
  expect(screen.queryByText('Police loss report')).toBeNull();
  await pressControl('radio', 'Lost');
  expect(screen.getByText('Police loss report')).toBeOnTheScreen();
});

test('says when a reason has no field', async () => {
  await renderTypeEditor({ isNew: true });
  await pressButton('Preview');
  expect(
    await screen.findByText('Nothing to fill in for this reason.'),
  ).toBeOnTheScreen();
});
