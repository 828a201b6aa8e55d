import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme';

export const iconFontAssets = Ionicons.font;

/** A decorative Ionicon. `color` names a theme colour. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Marks a row or a card that opens another screen. */
export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}
