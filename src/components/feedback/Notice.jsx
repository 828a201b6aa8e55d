import { StyleSheet } from 'react-native';
import { getToneFill, radius, spacing, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

/** A tinted message. `title` is set in bold before it, on the same line. */
export function Notice({
  tone = 'info',
  icon = 'information-circle-outline',
  title,
  message,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[
        styles.notice,
        { backgroundColor: getToneFill(colors, tone) },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text fill variant="bodySmall" color={tone}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        {title && message ? ' ' : null}
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control,
  },
});
