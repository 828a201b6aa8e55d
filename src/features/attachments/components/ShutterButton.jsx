import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Touchable } from '../../../components';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';

export function ShutterButton({ isBusy, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('attachments.camera.takePhoto')}
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.ring}
      onPress={onPress}
    >
      <View style={styles.disc}>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors.mediaBackground} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.heroAccent,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 62,
    height: 62,
    borderRadius: radius.pill,
    backgroundColor: colors.onHero,
  },
}));
