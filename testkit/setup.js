import 'react-native-gesture-handler/jestSetup';
// It replaces requestAnimationFrame when it loads, so it must load before the assignment below.
import 'react-native-worklets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  focusManager,
  notifyManager,
  onlineManager,
} from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

const FRAME_DURATION_MS = 16;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
}));

// This call loads the testing library, which must capture the real timers before they are faked.
configure({ asyncUtilTimeout: 5000 });

// React keeps the preset's `performance`, whose `now` is a jest.fn that records every call.
// A constant time also limits React's owner stack traces to 10,000 per file instead of per second.
performance.now = () => 0;

// React and Reanimated capture a stack trace for each element and worklet. This is Node's default; Jest's is 100.
Error.stackTraceLimit = 10;

// Timers are fake in every test. findBy and waitFor advance them, so no test waits on real time.
jest.useFakeTimers();
notifyManager.setNotifyFunction(notify => act(notify));

// The default has no delay, so an animation would compute a frame for each fake millisecond.
globalThis.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);

beforeEach(async () => {
  // The previous test's throttled cache write must not reach this test's storage.
  await jest.runOnlyPendingTimersAsync();
  jest.setSystemTime(new Date('2027-01-08T03:00:00Z'));
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});
