import { createContext, useContext, useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const themes = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(themes.light);

/** @param {{ appearance: 'system' | 'light' | 'dark' }} props */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Native pickers and the keyboard follow the operating system's scheme for this app.
  useEffect(() => {
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext value={themes[scheme] ?? themes.light}>
      {children}
    </ThemeContext>
  );
}

/** Gives its children the dark theme, whatever the appearance. */
export function DarkThemeProvider({ children }) {
  return <ThemeContext value={themes.dark}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet built from the current theme's colours. */
export function createThemedStyles(buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
