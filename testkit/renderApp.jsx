import { createNavigationContainerRef } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { i18n } from '../src/i18n';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createRuntime } from '../src/runtime/createRuntime';
import {
  buildCredentials,
  buildDistricts,
  buildDocumentType,
  buildOffice,
  buildProfile,
} from './factories';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeServer } from './fakeServer';
import { buildStartupResponse } from './startupRoute';

// Longer than the query persister's throttle.
const CACHE_WRITE_DELAY_MS = 3000;

/** Builds a runtime on a fake server, signed in as `profile` unless it is null. */
export async function createTestRuntime({
  profile = buildProfile(),
  routes,
  adapters,
} = {}) {
  const server = createFakeServer({
    'GET /startup': buildStartupResponse,
    'GET /office': buildOffice(),
    'GET /me': profile,
    'GET /me/addresses': { items: [] },
    'GET /regions': { items: buildDistricts() },
    'GET /document-types': { items: [buildDocumentType()] },
    'GET /applications': { items: [], stateCounts: {} },
    'GET /notifications': { items: [], unreadCount: 0 },
    ...routes,
  });
  const runtime = createRuntime({
    apiUrl: 'https://lontar.example',
    adapters: createFakeAdapters({
      ...adapters,
      httpAdapter: server.httpAdapter,
    }),
  });
  if (profile)
    await runtime.credentialStore.saveCredentials(
      buildCredentials({ uid: profile.uid }),
    );
  return { runtime, server, adapters: runtime.adapters };
}

/**
 * Renders the whole app and opens `route`, which holds the arguments of `navigate`.
 * To simulate a restart, unmount and render again with the `adapters` that this returns.
 */
export async function renderApp({ route, ...runtimeOptions } = {}) {
  await i18n.changeLanguage('en');
  const testRuntime = await createTestRuntime(runtimeOptions);
  const navigation = createNavigationContainerRef();
  render(
    <App runtime={testRuntime.runtime}>
      <RootNavigator ref={navigation} />
    </App>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  if (route) await act(async () => navigation.navigate(...route));
  return { ...testRuntime, navigation, user: userEvent.setup() };
}

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

export function setForeground(isForeground) {
  return act(async () => focusManager.setFocused(isForeground));
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function waitForCacheWrite() {
  return advanceTime(CACHE_WRITE_DELAY_MS);
}
