import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  Provider as StoreProvider,
  useDispatch,
  useSelector,
} from 'react-redux';
import { QueryProvider } from './api/QueryProvider';
import { ErrorBoundary, iconFontAssets, ToastHost } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeContext } from './runtime/RuntimeContext';
import { useDeviceEvents } from './runtime/useDeviceEvents';
import { restoreApp } from './store/authThunks';
import { selectIsRestored, selectUid } from './store/slices/authSlice';
import { selectAppearance } from './store/slices/preferencesSlice';
import { fontAssets, ThemeProvider } from './theme';

SplashScreen.preventAutoHideAsync();

/** `children` replaces the root navigator, for an entry point that wraps it. */
export function App({ runtime, children = <RootNavigator /> }) {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <RestoredApp>{children}</RestoredApp>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </RuntimeContext>
  );
}

function RestoredApp({ children }) {
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);
  const appearance = useSelector(selectAppearance);
  const isRestored = useSelector(selectIsRestored);
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...iconFontAssets,
  });
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));
  useDeviceEvents();

  useEffect(() => {
    dispatch(restoreApp());
  }, [dispatch]);

  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <QueryProvider key={uid} uid={uid}>
        <ErrorBoundary>{children}</ErrorBoundary>
        <SplashScreenHider />
      </QueryProvider>
      <ToastHost />
    </ThemeProvider>
  );
}

// It mounts together with the first screen, so cached content directly follows the splash screen.
function SplashScreenHider() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return null;
}
