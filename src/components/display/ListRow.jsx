import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Column';
import { Text } from '../text/Text';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

/** A row inside a Card. With `onPress` it is a button and ends in a chevron, unless `trailing` is given. */
export function ListRow({
  icon,
  leading,
  tone,
  title,
  subtitle,
  value,
  trailing,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill gap="none">
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ??
        (props.onPress && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  value: { maxWidth: '38%' },
});
