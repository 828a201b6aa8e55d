import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const LEAVES = [
  { angle: -66, opacity: 0.45 },
  { angle: -44, opacity: 0.63 },
  { angle: -22, opacity: 0.82 },
  { angle: 0, opacity: 1 },
];

export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {LEAVES.map(({ angle, opacity }) => (
          <Rect
            key={angle}
            x={4}
            y={35}
            width={41}
            height={9}
            rx={4.5}
            fill={colors.heroAccent}
            opacity={opacity}
            transform={`rotate(${angle} 9 39.5)`}
          />
        ))}
        <Circle cx={9} cy={39.5} r={2} fill={colors.hero} />
      </Svg>
    </View>
  );
}
