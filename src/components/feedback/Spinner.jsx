import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme';

/** The View carries the label, because the native ActivityIndicator ignores `aria-label`. */
export function Spinner({ size, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}
    >
      <ActivityIndicator aria-hidden size={size} color={colors.accent} />
    </View>
  );
}
