import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../../theme';

const cornerPositions = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corner brackets over the camera preview. */
export function FramingGuide() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {cornerPositions.map((position, index) => (
        <View
          key={index}
          style={[
            styles.corner,
            position,
            { transform: [{ rotate: `${index * 90}deg` }] },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { position: 'absolute', inset: spacing.lg, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.control,
    borderColor: colors.heroAccent,
  },
}));
