import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing, useTheme } from '../../theme';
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

/** The skeleton of a list of cards that have an illustration and two lines. */
export function SkeletonCards({ count = 4 }) {
  return (
    <Skeleton>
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
