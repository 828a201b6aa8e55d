import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';

/**
 * Safe areas, a fixed header, the offline banner, and a footer that stays above the keyboard.
 * `children` scrolls by itself, as PagedList does; other content belongs in a Screen.
 * With `isFullBleed` the content starts under the status bar and the banner is left to it.
 */
export function ScreenFrame({
  header,
  footer,
  isFullBleed,
  hasFadingEdges = true,
  onFooterLayout,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const safeAreaPadding = {
    paddingTop: isFullBleed ? 0 : Math.max(insets.top, spacing.sm) + spacing.sm,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };

  return (
    <View style={[styles.frame, safeAreaPadding]}>
      <View style={hasFadingEdges && styles.topFade}>
        {header && <View style={styles.header}>{header}</View>}
        {!isFullBleed && <OfflineBanner />}
      </View>
      <View style={styles.body}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={[styles.footer, hasFadingEdges && styles.footerFade]}
            onLayout={onFooterLayout}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  // Shadows in the background colour fade the content as it scrolls under the top and the footer.
  topFade: {
    zIndex: 1,
    backgroundColor: colors.background,
    boxShadow: `0 5px 3px ${colors.background}`,
  },
  footerFade: { boxShadow: `0 -8px 8px ${colors.background}` },
}));
