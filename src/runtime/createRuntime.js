import { createApiClient } from '../api/client';
import { createCredentialStore } from '../api/credentialStore';
import { createStore } from '../store';
import { expireSignIn } from '../store/authThunks';
import { recordServerTime } from '../store/slices/clockSlice';
import { createUserStorage } from '../store/userStorage';

/** Builds the app's long-lived objects from what an entry point supplies. */
export function createRuntime({ apiUrl, adapters }) {
  const credentialStore = createCredentialStore(adapters.secureStore);
  const userStorage = createUserStorage(adapters);
  const api = createApiClient({
    apiUrl,
    httpAdapter: adapters.httpAdapter,
    credentialStore,
    onRefreshRefused: () => store.dispatch(expireSignIn()),
    onServerTime: serverTime => store.dispatch(recordServerTime(serverTime)),
  });
  const services = { adapters, api, credentialStore, userStorage };
  const store = createStore(services);
  return { ...services, store };
}
