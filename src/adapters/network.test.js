import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { network } from './network';

const HEALTH_URL = 'https://lontar.example/health';

beforeEach(() => jest.clearAllMocks());

test('probes the API instead of a third party', () => {
  network.subscribeToConnectivity(HEALTH_URL, jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: HEALTH_URL }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online: %s', (state, expectedIsOnline) => {
  const onChange = jest.fn();
  network.subscribeToConnectivity(HEALTH_URL, onChange);
  const [handleState] = NetInfo.addEventListener.mock.lastCall;

  handleState(state);

  expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
});

test('reads the state again when the app returns to the foreground', () => {
  network.subscribeToConnectivity(HEALTH_URL, jest.fn());
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
