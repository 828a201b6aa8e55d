import { View } from 'react-native';
import { spacing } from '../../theme';

/** `gap` and `rowGap` name spacing steps. `fill` takes the parent's free space. */
export function Column({
  gap = 'md',
  rowGap = gap,
  align,
  justify,
  fill,
  style,
  ...props
}) {
  const layout = {
    columnGap: spacing[gap],
    rowGap: spacing[rowGap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}
