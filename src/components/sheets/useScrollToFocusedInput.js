import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Leaves the input's label in view.
const TOP_OFFSET = 32;

/**
 * Returns a ScrollView's `ref` and `innerViewRef`. The keyboard shortens a sheet,
 * which can leave the focused input below its visible part.
 */
export function useScrollToFocusedInput() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    // On Android, React Native's own Keyboard events observe the activity's window, not a Modal's.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current.scrollTo({ y: y - TOP_OFFSET }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}
