import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Replaces the text of each field that `valuesByLabel` names. */
export async function fillFields(user, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await user.paste(await screen.findByLabelText(label), value);
  }
}

/** Chooses `value` in a SelectField: in the wheel's sheet on iOS, in the native dialog on Android. */
export async function selectOption(user, label, value) {
  const control = await screen.findByLabelText(label);
  if (Platform.OS === 'android') {
    await fireEventAsync(control, 'valueChange', value);
    return;
  }
  await user.press(control);
  await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  await pressButton(user, 'Done');
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}
