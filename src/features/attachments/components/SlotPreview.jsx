import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { createThemedStyles, radius, useTheme } from '../../../theme';
import { AttachmentThumbnail } from './AttachmentThumbnail';

/** The slot's tile: a placeholder, a spinner, or a thumbnail that opens the viewer. */
export function SlotPreview({ file, label, isPreparing }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();

  if (!file || isPreparing) {
    return (
      <View aria-hidden style={[styles.tile, styles.placeholder]}>
        {isPreparing ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon
            name="document-attach-outline"
            size={24}
            color="textSecondary"
          />
        )}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('attachments.view', { label })}
      onPress={() =>
        navigation.navigate('AttachmentViewer', {
          files: [{ ...file, label }],
          initialIndex: 0,
        })
      }
    >
      <AttachmentThumbnail file={file} style={styles.tile} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { width: 56, height: 56 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
