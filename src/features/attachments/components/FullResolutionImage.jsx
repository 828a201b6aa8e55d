import { PixelRatio, View } from 'react-native';
import { MAX_PHOTO_EDGE_PIXELS } from '../utils/fileRules';
import { AttachmentImage } from './AttachmentImage';

/**
 * expo-image decodes at the size of its view, so this lays the view out large enough for a
 * converted photo and scales it back to `size`. Disabling downscaling instead would let an
 * oversized upload exceed Android's bitmap limit and crash the viewer.
 */
export function FullResolutionImage({ file, source, size }) {
  const shortEdgePixels = Math.min(size.width, size.height) * PixelRatio.get();
  const enlargement = Math.max(1, MAX_PHOTO_EDGE_PIXELS / shortEdgePixels);
  const style = {
    position: 'absolute',
    width: `${enlargement * 100}%`,
    height: `${enlargement * 100}%`,
    transformOrigin: 'left top',
    transform: [{ scale: 1 / enlargement }],
  };
  return (
    <View style={style}>
      <AttachmentImage
        accessible
        role="img"
        aria-label={file.label}
        accessibilityLabel={file.label}
        file={file}
        source={source}
        contentFit="contain"
      />
    </View>
  );
}
