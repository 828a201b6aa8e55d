import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Column, Row } from '../../../components';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';

const NOTCH_SIZE = 20;

/** A dashed line between two notches, which makes the enclosing Card a ticket. */
export function TicketDivider() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs" style={styles.divider}>
      <View style={[styles.notch, styles.leftNotch]} />
      {/* iOS draws a dashed border only when all four sides have one. */}
      <Column fill>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </Column>
      <View style={[styles.notch, styles.rightNotch]} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Extends over the Card's padding and border.
  divider: { marginHorizontal: -spacing.lg - 1, overflow: 'hidden' },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  leftNotch: { marginLeft: -NOTCH_SIZE / 2 },
  rightNotch: { marginRight: -NOTCH_SIZE / 2 },
}));
