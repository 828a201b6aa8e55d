import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';

/** @param {{ variant?: 'selected' | 'success' | 'warning' | 'danger' }} props A card with `onPress` is a button. */
export function Card({ variant, gap = 'md', style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], { gap: spacing[gap] }, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected },
  success: { borderColor: colors.success, backgroundColor: colors.successFill },
  warning: {
    borderColor: colors.heroAccent,
    backgroundColor: colors.warningFill,
  },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
}));
