export { getToneFill } from './colors';
export { radius, sizes, spacing } from './metrics';
export {
  createThemedStyles,
  DarkThemeProvider,
  ThemeProvider,
  useTheme,
} from './ThemeProvider';
export { fontAssets, fonts, textVariants } from './typography';
