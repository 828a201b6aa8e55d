import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

/** Pulses its SkeletonBlock children and is announced as loading. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = radius.control,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius, backgroundColor: colors.border }}
    />
  );
}

/** The shape of a SectionLabel. */
export function SkeletonLabel() {
  return (
    <View style={styles.label}>
      <SkeletonBlock width="30%" />
    </View>
  );
}

/** The shape of a compact Button, or of an IconButton when `width` equals its height. */
export function SkeletonButton({ width }) {
  return (
    <SkeletonBlock
      width={width}
      height={sizes.touchTarget}
      borderRadius={radius.pill}
    />
  );
}

/** The shape of a ListRow that has an icon and a subtitle. */
export function SkeletonListRow() {
  return (
    <Row>
      <SkeletonBlock width={sizes.tile} height={sizes.tile} />
      <Column fill gap="sm">
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="75%" />
      </Column>
    </Row>
  );
}

/** The shape of a DetailRow. */
export function SkeletonDetailRow() {
  return (
    <Row justify="space-between" style={styles.detailRow}>
      <SkeletonBlock width="25%" />
      <SkeletonBlock width="40%" />
    </Row>
  );
}

/** The skeleton of a list of cards that have an illustration and two lines. `children` precede the cards. */
export function SkeletonCards({ count = 4, children }) {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={48} height={36} borderRadius={spacing.sm} />
            <Column fill gap="sm">
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="35%" />
            </Column>
          </Row>
          <SkeletonBlock height={5} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md },
  detailRow: { paddingVertical: spacing.xs },
});
