import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles, sizes, spacing } from '../../../theme';

/** The Mark printed button along the bottom of a QueueCard. */
export function PrintedRowAction({ reference, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const color = isOnline ? 'accent' : 'textSecondary';
  const label = t('production.printed.action');
  return (
    <Touchable
      aria-label={`${label}: ${reference}`}
      disabled={!isOnline}
      style={styles.button}
      onPress={onPress}
    >
      <Icon name="print-outline" size={18} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
}));
