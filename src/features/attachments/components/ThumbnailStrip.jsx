import { ScrollView } from 'react-native';
import { Touchable } from '../../../components';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { AttachmentThumbnail } from './AttachmentThumbnail';

export function ThumbnailStrip({ files, selectedIndex, onSelect }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {files.map((file, index) => (
        <Touchable
          key={file.id}
          role="tab"
          aria-label={file.label}
          aria-selected={index === selectedIndex}
          style={[styles.tab, index === selectedIndex && styles.selectedTab]}
          onPress={() => onSelect(index)}
        >
          <AttachmentThumbnail file={file} style={styles.thumbnail} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  tab: {
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedTab: { borderColor: colors.selected },
  thumbnail: { width: sizes.button, height: sizes.button },
}));
