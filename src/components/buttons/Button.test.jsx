import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

function renderButton(props) {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} {...props} />);
  return onPress;
}

const pressButton = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Pay' }));

test('ignores a second press that arrives before the next render', () => {
  const onPress = renderButton();

  pressButton();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press while the promise of onPress is pending', async () => {
  const onPress = renderButton().mockReturnValue(new Promise(() => {}));
  pressButton();
  await jest.advanceTimersByTimeAsync(1000);

  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts another press after onPress has returned', async () => {
  const onPress = renderButton();
  pressButton();
  await jest.advanceTimersByTimeAsync(1);

  pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('is disabled while busy', () => {
  renderButton({ isBusy: true });

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});
