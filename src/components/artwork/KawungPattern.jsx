import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../theme';

const TILE_SIZE = 44;
const RADIUS = TILE_SIZE / 2;
const CENTRES = [
  [RADIUS, RADIUS],
  [0, 0],
  [TILE_SIZE, 0],
  [0, TILE_SIZE],
  [TILE_SIZE, TILE_SIZE],
];

/** The kawung batik motif. It fills its parent and fades towards the text on the left. */
export function KawungPattern() {
  const { colors } = useTheme();
  const patternId = useId();
  const gradientId = useId();
  // Android resolves a shape's percentages again only when the Svg's size props change.
  const [layout, setLayout] = useState({ width: '100%', height: '100%' });
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      <Svg width={layout.width} height={layout.height}>
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            {CENTRES.map(([x, y]) => (
              <Circle
                key={`${x},${y}`}
                cx={x}
                cy={y}
                r={RADIUS}
                fill="none"
                stroke={colors.heroAccent}
                strokeOpacity={0.38}
              />
            ))}
          </Pattern>
          <LinearGradient id={gradientId} x1="0" y1="0.7" x2="1" y2="0.3">
            <Stop offset={0.3} stopColor={colors.hero} stopOpacity={1} />
            <Stop offset={1} stopColor={colors.hero} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
