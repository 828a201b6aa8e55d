import { Text as NativeText } from 'react-native';
import { getMaxFontScale, textVariants, useTheme } from '../../theme';

/** `variant` names an entry of textVariants and `color` a theme colour. `fill` takes the row's free width. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
