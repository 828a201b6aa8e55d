import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { raiseBrightness } from './brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

const SYSTEM_LEVEL = 0.3;
let levels;

beforeEach(() => {
  levels = [SYSTEM_LEVEL];
  getBrightnessAsync.mockImplementation(async () => levels.at(-1));
  setBrightnessAsync.mockImplementation(async level => levels.push(level));
  restoreSystemBrightnessAsync.mockImplementation(async () =>
    levels.push(SYSTEM_LEVEL),
  );
});

test('raises the level to full and restores it', async () => {
  const restoreBrightness = raiseBrightness();

  await restoreBrightness();

  expect(levels).toEqual([SYSTEM_LEVEL, 1, SYSTEM_LEVEL]);
});

test('restores the original level when a raise follows a restore at once', async () => {
  const restoreFirstRaise = raiseBrightness();
  await jest.advanceTimersByTimeAsync(0);
  restoreFirstRaise();
  const restoreSecondRaise = raiseBrightness();

  await restoreSecondRaise();

  expect(levels.at(-1)).toBe(SYSTEM_LEVEL);
});

test('resolves when the native module rejects the change', async () => {
  setBrightnessAsync.mockRejectedValue(new Error('unavailable'));
  restoreSystemBrightnessAsync.mockRejectedValue(new Error('unavailable'));
  const restoreBrightness = raiseBrightness();

  await expect(restoreBrightness()).resolves.toBeUndefined();
});
