import { Picker } from '@react-native-picker/picker';
import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform } from 'react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of the input labelled `label`. */
export async function fillInput(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await fillInput(label, text);
}

/** Chooses `value` in a SelectField: in the wheel's sheet on iOS, in the native dialog on Android. */
export async function selectOption(label, value) {
  const control = await screen.findByLabelText(label);
  if (Platform.OS === 'android') {
    await fireEventAsync(control, 'valueChange', value);
    return;
  }
  await userEvent.press(control);
  await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  await pressButton('Done');
}
