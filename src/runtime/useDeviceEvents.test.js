import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp, setForeground } from '../../testkit/renderApp';

function emitAppState(appState) {
  return act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener(appState);
    }
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

test('shows the offline banner when the network adapter reports no connection', async () => {
  const subscribeToConnectivity = jest.fn();
  await renderApp({ adapters: { network: { subscribeToConnectivity } } });
  const [, reportConnectivity] = subscribeToConnectivity.mock.lastCall;

  await act(async () => reportConnectivity(false));

  expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])(
  'reports the app state %s as focused: %s',
  async (appState, expectedIsFocused) => {
    await renderApp();
    await setForeground(!expectedIsFocused);

    await emitAppState(appState);

    expect(focusManager.isFocused()).toBe(expectedIsFocused);
  },
);
