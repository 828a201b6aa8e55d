import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async key => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async key => keychain.delete(key),
  };
});

const reinstallApp = () => AsyncStorage.clear();

beforeEach(() => secureStore.setItem('credentials', 'secret'));

test('reads back an item', async () => {
  expect(await secureStore.getItem('credentials')).toBe('secret');
});

test('keeps an item from being restored to another device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'credentials',
    'secret',
    {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    },
  );
});

test('removes an item from the keychain', async () => {
  await secureStore.removeItem('credentials');

  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
});

test('returns null for an item of an earlier install', async () => {
  await reinstallApp();

  expect(await secureStore.getItem('credentials')).toBeNull();
});

test('deletes an item of an earlier install when it is read', async () => {
  await reinstallApp();

  await secureStore.getItem('credentials');

  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
});
