import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../display/Icon';

export function SuccessMark({ size = 40 }) {
  const styles = useStyles();
  const scale = useSharedValue(0.4);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.6 }));
  }, [scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Animated.View style={[styles.mark, animatedStyle]}>
      <Icon name="checkmark-circle" size={size} color="success" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.successFill,
  },
}));
