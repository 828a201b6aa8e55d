import { StyleSheet } from 'react-native';
import { getToneFill, radius, spacing, useTheme } from '../../theme';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { Icon } from './Icon';

/**
 * `isOutlined` is for a HeroCard, against which the dark theme's fills have no contrast.
 * @param {{ tone?: import('../../theme/colors').Tone }} props
 */
export function Chip({ label, icon, tone = 'neutral', isOutlined }) {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[
        styles.chip,
        { backgroundColor: getToneFill(colors, tone) },
        isOutlined && { borderWidth: 1, borderColor: colors[tone] },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
