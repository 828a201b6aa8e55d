import { View } from 'react-native';

/** Fills a parent of `size` with its children, turned clockwise by `quarterTurns`. */
export function RotatedView({ size, quarterTurns, children }) {
  const isSideways = quarterTurns % 2 === 1;
  const width = isSideways ? size.height : size.width;
  const height = isSideways ? size.width : size.height;
  const style = {
    position: 'absolute',
    left: (size.width - width) / 2,
    top: (size.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${(quarterTurns % 4) * 90}deg` }],
  };
  return (
    <View testID="rotated-view" style={style}>
      {children}
    </View>
  );
}
