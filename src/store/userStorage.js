import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSerialQueue } from '../utils/createSerialQueue';

/** An item's name ends with the version of its format. */
export const QUERY_CACHE_ITEM = 'queries.v1';

const getKeyName = uid => `lontar.key.v1.${uid}`;
const getItemPrefix = uid => `lontar.user.${uid}.`;

/** AsyncStorage divided by uid and encrypted with a per-user key in the secure store. */
export function createUserStorage({ secureStore, crypto }) {
  const openHandles = new Map();
  // A draft is saved on each keystroke, and the Android Keystore is slow to read.
  const keysByUid = new Map();
  // Encryption is asynchronous, so without a queue an older write could finish last.
  const enqueueOperation = createSerialQueue();

  async function readItem(uid, name) {
    const ciphertext = await AsyncStorage.getItem(getItemPrefix(uid) + name);
    const key = await readKey(uid);
    return ciphertext && key ? crypto.decryptText(ciphertext, key) : null;
  }

  async function writeItem(uid, name, text) {
    const key = (await readKey(uid)) ?? (await createKey(uid));
    await AsyncStorage.setItem(
      getItemPrefix(uid) + name,
      await crypto.encryptText(text, key),
    );
  }

  async function readKey(uid) {
    if (!keysByUid.get(uid)) {
      keysByUid.set(uid, await secureStore.getItem(getKeyName(uid)));
    }
    return keysByUid.get(uid);
  }

  async function createKey(uid) {
    const key = await crypto.generateKey();
    await secureStore.setItem(getKeyName(uid), key);
    return key;
  }

  /** Returns the user's storage. After `closeStorage` the handle ignores writes. */
  function openStorage(uid) {
    if (openHandles.has(uid)) return openHandles.get(uid);
    const handle = {
      getItem: name => enqueueOperation(() => readItem(uid, name)),
      setItem: async (name, text) => {
        if (openHandles.get(uid) === handle)
          await enqueueOperation(() => writeItem(uid, name, text));
      },
      removeItem: name =>
        enqueueOperation(() =>
          AsyncStorage.removeItem(getItemPrefix(uid) + name),
        ),
    };
    openHandles.set(uid, handle);
    return handle;
  }

  function closeStorage(uid) {
    openHandles.delete(uid);
  }

  function deleteStorage(uid) {
    closeStorage(uid);
    return enqueueOperation(async () => {
      const itemKeys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(
        itemKeys.filter(key => key.startsWith(getItemPrefix(uid))),
      );
      keysByUid.delete(uid);
      await secureStore.removeItem(getKeyName(uid));
    });
  }

  /** Resolves once every write that has been requested has settled. */
  function waitForWrites() {
    return enqueueOperation(async () => {});
  }

  return { openStorage, closeStorage, deleteStorage, waitForWrites };
}
