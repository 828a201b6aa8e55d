import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '../../../components';
import {
  createThemedStyles,
  radius,
  spacing,
  textVariants,
} from '../../../theme';
import {
  formatBucketDate,
  getAxisTicks,
  listAxisLabels,
} from '../utils/chartScale';
import { describeCounts, formatTick } from '../utils/reportFigures';
import { BarPlot, PLOT_HEIGHT } from './BarPlot';

const TICK_HEIGHT = textVariants.caption.lineHeight;

/** The plot with its axes, above the counts of the selected bucket. */
export function BarChart({ report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { period, buckets } = report;
  const [selectedIndex, setSelectedIndex] = useState(buckets.length - 1);
  const ticks = getAxisTicks(buckets);

  return (
    <>
      <Row
        accessible
        role="img"
        aria-label={t('report.chart.summary', {
          counts: describeCounts(report),
        })}
        gap="sm"
        align="flex-start"
      >
        <Column align="flex-end" justify="space-between" style={styles.ticks}>
          {ticks.map(tick => (
            <AxisLabel key={tick}>{formatTick(tick)}</AxisLabel>
          ))}
        </Column>
        <Column fill gap="xs" style={styles.plotArea}>
          <BarPlot
            buckets={buckets}
            ticks={ticks}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <Row gap="none" align="flex-start">
            {listAxisLabels(report).map((label, index) => (
              <AxisLabel key={index} fill align="center">
                {label}
              </AxisLabel>
            ))}
          </Row>
        </Column>
      </Row>
      <Row wrap justify="space-between" rowGap="none" style={styles.selection}>
        <Text variant="label">
          {formatBucketDate(period, buckets[selectedIndex])}
        </Text>
        <Text variant="bodySmall">
          {describeCounts(buckets[selectedIndex])}
        </Text>
      </Row>
    </>
  );
}

// Scaled labels would overlap. The table view gives the same figures in scaled text.
function AxisLabel(props) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      allowFontScaling={false}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  ticks: { height: PLOT_HEIGHT + TICK_HEIGHT },
  plotArea: { paddingTop: TICK_HEIGHT / 2 },
  selection: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
