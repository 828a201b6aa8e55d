import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radius, useTheme } from '../../theme';

/** A decorative bar; the text beside it states the value. `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  color = 'accent',
  trackColor = 'border',
  style,
}) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`),
  }));
  return (
    <View
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View
        style={[
          styles.track,
          { backgroundColor: colors[color] },
          animatedStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radius.pill },
});
