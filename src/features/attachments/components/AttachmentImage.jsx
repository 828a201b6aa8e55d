import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent with the image of `file`. `source` is a ready result of useFileSource. */
export function AttachmentImage({ file, source, ...props }) {
  return (
    <Image
      key={source.loadKey}
      source={{ uri: source.uri, cacheKey: file.id }}
      // The default policy would leave residents' documents in the disk cache.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onLoad={source.onLoad}
      onError={source.onError}
      {...props}
    />
  );
}
