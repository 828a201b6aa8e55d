import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Column';
import { Text } from '../text/Text';

export function Checkbox({ label, description, value = false, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={28}
        color={value ? 'selected' : 'controlBorder'}
      />
      <Column fill gap="none">
        <Text>{label}</Text>
        {description ? (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
