import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Column';
import { Text } from '../text/Text';
import { Chevron } from './Icon';
import { IconTile } from './IconTile';

// Below this window width, divided by the font scale, a value beside the title would split its words.
const MIN_WIDTH_FOR_INLINE_VALUE = 300;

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
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_VALUE;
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
        {value !== undefined && !isValueInline && (
          <Text color="textSecondary">{value}</Text>
        )}
      </Column>
      {value !== undefined && isValueInline && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (props.onPress && <Chevron />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  value: { maxWidth: '38%' },
});
