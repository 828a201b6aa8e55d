import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeAdapters } from '../../testkit/fakeAdapters';
import { createUserStorage } from './userStorage';

const NIK = '3404075203909001';

async function createStorageWithItem(adapters = createFakeAdapters()) {
  const userStorage = createUserStorage(adapters);
  await userStorage.openStorage('a').setItem('item', NIK);
  return userStorage;
}

test('reads back an item', async () => {
  const userStorage = await createStorageWithItem();
  expect(await userStorage.openStorage('a').getItem('item')).toBe(NIK);
});

test('writes no plaintext to AsyncStorage', async () => {
  await createStorageWithItem();
  expect(await AsyncStorage.getItem('lontar.user.a.item')).not.toContain(NIK);
});

test('hides an item from another user', async () => {
  const userStorage = await createStorageWithItem();
  expect(await userStorage.openStorage('b').getItem('item')).toBeNull();
});

test('ignores a write that arrives after deletion', async () => {
  const userStorage = await createStorageWithItem();
  const storage = userStorage.openStorage('a');

  await userStorage.deleteStorage('a');
  await storage.setItem('item', NIK);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('reads the key from the secure store once for several writes', async () => {
  const adapters = createFakeAdapters();
  const storage = (await createStorageWithItem(adapters)).openStorage('a');
  const getItem = jest.spyOn(adapters.secureStore, 'getItem');

  await storage.setItem('item', 'first');
  await storage.setItem('item', 'second');

  expect(getItem).toHaveBeenCalledTimes(1);
});

test('stores a new key for an item written after deletion', async () => {
  const adapters = createFakeAdapters();
  const userStorage = await createStorageWithItem(adapters);
  await userStorage.openStorage('a').getItem('item');
  await userStorage.deleteStorage('a');

  await userStorage.openStorage('a').setItem('item', NIK);

  const restartedStorage = createUserStorage(adapters).openStorage('a');
  expect(await restartedStorage.getItem('item')).toBe(NIK);
});
