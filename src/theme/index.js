export { getToneFill } from './colors';
export { radius, sizes, spacing } from './metrics';
export {
  createThemedStyles,
  DarkThemeProvider,
  ThemeProvider,
  useTheme,
} from './ThemeProvider';
export {
  FIXED_TEXT_MAX_FONT_SCALE,
  fontAssets,
  fonts,
  getMaxFontScale,
  textVariants,
} from './typography';
