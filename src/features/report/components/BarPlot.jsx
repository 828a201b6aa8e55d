import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, FadeIn, Row } from '../../../components';
import { createThemedStyles, spacing, useTheme } from '../../../theme';
import { CHART_SERIES, getBucketIndex } from '../utils/chartScale';

export const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 2;

/** One pair of bars for each bucket. A touch or a sideways drag selects the bucket under it. */
export function BarPlot({ buckets, ticks, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const selectBucket = ({ nativeEvent }) =>
    onSelect(getBucketIndex(nativeEvent.locationX / width, buckets.length));
  const getBarHeight = count =>
    count === 0
      ? 0
      : Math.max((count / ticks[0]) * PLOT_HEIGHT, MIN_BAR_HEIGHT);

  return (
    <View
      testID="bar-plot"
      style={styles.plot}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectBucket}
      onResponderMove={selectBucket}
    >
      <Column justify="space-between" style={StyleSheet.absoluteFill}>
        {ticks.map(tick => (
          <Divider key={tick} />
        ))}
      </Column>
      <FadeIn distance={0} style={styles.buckets}>
        {buckets.map((bucket, index) => (
          <Row
            key={bucket.startDate}
            align="flex-end"
            justify="center"
            style={[styles.bucket, index === selectedIndex && styles.selected]}
          >
            {CHART_SERIES.map(({ countKey, color }) => (
              <View
                key={countKey}
                style={[
                  styles.bar,
                  {
                    height: getBarHeight(bucket[countKey]),
                    backgroundColor: colors[color],
                  },
                ]}
              />
            ))}
          </Row>
        ))}
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // With box-only, locationX is relative to the plot and never to a bar.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  buckets: { flex: 1, flexDirection: 'row' },
  bucket: {
    flex: 1,
    columnGap: 1,
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
  },
  selected: { backgroundColor: colors.surfaceMuted },
  bar: {
    width: '33%',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
}));
