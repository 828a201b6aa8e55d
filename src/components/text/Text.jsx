import { Text as NativeText } from 'react-native';
import { textVariants, useTheme } from '../../theme';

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
      maxFontSizeMultiplier={2}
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
