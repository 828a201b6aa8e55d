/** @typedef {import('./schema').components['schemas']['TokenPair'] & { savedAt: number }} Credentials */

const STORAGE_KEY = 'lontar.credentials.v1';

/** Keeps the signed-in user's tokens in memory and in the secure store. */
export function createCredentialStore(secureStore) {
  /** @type {Credentials | null} */
  let credentials = null;

  return {
    getCredentials: () => credentials,

    async loadCredentials() {
      credentials = JSON.parse(await secureStore.getItem(STORAGE_KEY));
      return credentials;
    },

    async saveCredentials(tokenPair) {
      credentials = { ...tokenPair, savedAt: Date.now() };
      await secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
    },

    async clearCredentials() {
      credentials = null;
      await secureStore.removeItem(STORAGE_KEY);
    },
  };
}
