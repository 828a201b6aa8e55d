import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import { createSerialQueue } from '../utils/createSerialQueue';

// In parallel, a raise could read the level before the preceding restore has written it.
const enqueueOperation = createSerialQueue();

// A phone that refuses the change still shows the pickup code, so a failure is ignored.
const runOperation = operation => enqueueOperation(operation).catch(() => {});

/** Sets the screen to full brightness. The returned function restores the previous level. */
export function raiseBrightness() {
  let previousLevel;
  runOperation(async () => {
    previousLevel = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });

  return function restoreBrightness() {
    // On Android, setting a level would keep the window from following automatic brightness.
    return runOperation(() =>
      Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(previousLevel),
    );
  };
}
