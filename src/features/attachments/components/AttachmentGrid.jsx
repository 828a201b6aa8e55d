import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { listAttachmentFiles } from '../utils/attachmentFiles';
import { AttachmentThumbnail } from './AttachmentThumbnail';

/** Thumbnails that open the viewer: two labelled columns, or four bare ones with `isCompact`. */
export function AttachmentGrid({ application, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const files = listAttachmentFiles(application);
  const isReplaced = ({ kind }) =>
    application.changes?.some(({ item }) => item === `attachment:${kind}`);

  if (files.length === 0) {
    return <Text color="textSecondary">{t('attachments.grid.empty')}</Text>;
  }
  return (
    <Row
      wrap
      gap="none"
      rowGap={isCompact ? 'sm' : 'md'}
      align="flex-start"
      style={styles.grid}
    >
      {files.map((file, index) => (
        <Touchable
          key={file.id}
          aria-label={t(
            isReplaced(file)
              ? 'attachments.grid.viewReplaced'
              : 'attachments.view',
            { label: file.label },
          )}
          style={[styles.cell, isCompact && styles.compactCell]}
          onPress={() =>
            navigation.navigate('AttachmentViewer', {
              files,
              initialIndex: index,
            })
          }
        >
          <AttachmentThumbnail
            file={file}
            style={isCompact ? styles.compactThumbnail : styles.thumbnail}
          />
          {!isCompact && <Text variant="bodySmall">{file.label}</Text>}
          {!isCompact && isReplaced(file) && (
            <View style={styles.badge}>
              <Chip
                tone="info"
                icon="refresh"
                label={t('attachments.grid.replaced')}
              />
            </View>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.xs },
  cell: { gap: spacing.xs, width: '50%', paddingHorizontal: spacing.xs },
  compactCell: { width: '25%' },
  thumbnail: { aspectRatio: 8 / 5 },
  compactThumbnail: { height: 60 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.md },
});
