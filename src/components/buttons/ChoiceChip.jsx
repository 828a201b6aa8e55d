import { createThemedStyles, fonts, radius, sizes, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

/** @param {{ role?: 'radio' | 'checkbox' | 'button' }} props */
export function ChoiceChip({
  label,
  icon,
  role = 'radio',
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.target}
      onPress={() => onPress()}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
  },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontFamily: fonts.medium },
}));
