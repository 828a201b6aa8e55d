import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Divider } from '../layout/Divider';
import { Text } from '../text/Text';

/** A radio button as a card. `children` appear under it while it is selected. */
export function OptionCard({
  icon,
  title,
  description,
  isSelected,
  onPress,
  children,
}) {
  return (
    <Card
      variant={isSelected ? 'selected' : undefined}
      gap="none"
      style={styles.card}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={styles.option}
        onPress={() => onPress()}
      >
        {icon && <IconTile icon={icon} />}
        <Column fill gap="none">
          <Text variant="subheading">{title}</Text>
          {description ? (
            <Text variant="bodySmall" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'selected' : 'controlBorder'}
        />
      </Touchable>
      {isSelected && children && (
        <Column style={styles.details}>
          <Divider />
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
