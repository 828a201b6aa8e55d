import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  createThemedStyles,
  FIXED_TEXT_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
};

/** @param {{ variant?: 'primary' | 'secondary' | 'danger' }} props */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isBusy = false,
  disabled,
  style,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isHandlingPress = useRef(false);
  const color = disabled ? 'textSecondary' : labelColors[variant];

  // A slow phone delivers both taps of a double tap before the render that sets isBusy.
  async function handlePress() {
    if (isHandlingPress.current) return;
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      setTimeout(() => {
        isHandlingPress.current = false;
      });
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      onPress={handlePress}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'subheading'}
        color={color}
        align="center"
        maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && !isBusy && (
        <Icon name={trailingIcon} size={18} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs + 2 },
  disabled: { borderColor: colors.border, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
