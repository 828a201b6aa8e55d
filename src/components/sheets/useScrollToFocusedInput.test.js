import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

test('scrolls to the label of the focused input once the keyboard is shown', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(16, 400),
  });
  const scrollTo = jest.fn();
  const { result } = renderHook(useScrollToFocusedInput);
  result.current.scrollRef.current = { scrollTo };

  const [, handleKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;
  handleKeyboardShown();

  expect(scrollTo).toHaveBeenCalledWith({ y: 368 });
});
