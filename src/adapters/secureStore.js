import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const getMarkerKey = key => `${key}.isStored`;

/**
 * The iOS keychain outlives an uninstall, so it would sign in the phone's previous user.
 * AsyncStorage does not, so an item without a marker there is from an earlier install.
 */
export const secureStore = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) {
      return SecureStore.getItemAsync(key, options);
    }
    await SecureStore.deleteItemAsync(key, options);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, options);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  async removeItem(key) {
    await SecureStore.deleteItemAsync(key, options);
    await AsyncStorage.removeItem(getMarkerKey(key));
  },
};
