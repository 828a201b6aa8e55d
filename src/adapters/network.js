import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const network = {
  /** Calls `onChange(isOnline)` until the returned function is called. */
  subscribeToConnectivity(healthUrl, onChange) {
    // Where the system reports no reachability, NetInfo would probe a third party's URL.
    NetInfo.configure({
      reachabilityUrl: healthUrl,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.status < 500,
    });
    // null means "not determined yet", which counts as online.
    const removeNetInfoListener = NetInfo.addEventListener(state =>
      onChange(
        state.isConnected !== false && state.isInternetReachable !== false,
      ),
    );
    // iOS reports no change that happens in the background, such as leaving airplane mode in Settings.
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') NetInfo.refresh();
      },
    );
    return () => {
      removeNetInfoListener();
      appStateSubscription.remove();
    };
  },
};
