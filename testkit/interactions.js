import { screen, userEvent } from '@testing-library/react-native';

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
