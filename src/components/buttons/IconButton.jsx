import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

/** `isOnDark` is for the hero card, the camera and the viewer. */
export function IconButton({
  icon,
  label,
  badgeCount = 0,
  isOnDark,
  disabled,
  onPress,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        isOnDark && styles.onDark,
        disabled && styles.disabled,
      ]}
      onPress={() => onPress()}
      {...props}
    >
      <Icon name={icon} color={isOnDark ? 'onHero' : 'text'} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionStrong"
            color="surface"
            maxFontSizeMultiplier={1.2}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onDark: { borderColor: colors.heroTrack, backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
