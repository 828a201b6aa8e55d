import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { createThemedStyles, radius } from '../../../theme';
import { useFileSource } from '../hooks/useFileSource';
import { PDF_MIME } from '../utils/fileRules';
import { AttachmentImage } from './AttachmentImage';

const iconsBySourceStatus = {
  loading: 'image-outline',
  ready: 'image-outline',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
};

/** A decorative preview of `file`, sized by `style`. */
export function AttachmentThumbnail({ file, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, style]}>
      {file.mime === PDF_MIME ? (
        <>
          <Icon name="document-text" size={22} color="info" />
          <Text
            variant="captionStrong"
            color="info"
            maxFontSizeMultiplier={1.2}
          >
            PDF
          </Text>
        </>
      ) : (
        <PhotoPreview key={file.id} file={file} />
      )}
    </View>
  );
}

function PhotoPreview({ file }) {
  const source = useFileSource(file);
  return (
    <>
      <Icon
        name={iconsBySourceStatus[source.status]}
        size={22}
        color="textSecondary"
      />
      {source.status === 'ready' && (
        <AttachmentImage file={file} source={source} accessibilityLabel="" />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
