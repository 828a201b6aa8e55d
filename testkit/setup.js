import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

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

// Timers are fake in every test. findBy and waitFor advance them, so no test waits on real time.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(async () => {
  // The previous test's throttled cache write must not reach this test's storage.
  await jest.runOnlyPendingTimersAsync();
  jest.setSystemTime(new Date('2027-01-08T03:00:00Z'));
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
