import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSelector } from 'react-redux';
import { selectUid } from '../store/slices/authSlice';
import { useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Props go to the NavigationContainer. */
export function RootNavigator(containerProps) {
  const uid = useSelector(selectUid);
  const { scheme, colors } = useTheme();
  const isDark = scheme === 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {uid ? <SignedInNavigator /> : <SignInNavigator />}
    </NavigationContainer>
  );
}
