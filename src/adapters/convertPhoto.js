import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Encodes a dense page of 2,000 by 1,500 pixels in about 500 KB.
const JPEG_QUALITY = 0.8;

/**
 * Writes the image at `sourceUri` as a temporary JPEG and returns its URI.
 * Decoding applies the EXIF orientation, and encoding writes none of the source's metadata.
 */
export async function convertPhoto(sourceUri, maxEdgePixels) {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);

    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longEdge] > maxEdgePixels) {
      context.resize({ [longEdge]: maxEdgePixels });
    }
    const resized = await context.renderAsync();
    nativeObjects.push(resized);

    const { uri } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB, which a cheap phone cannot leave to the garbage collector.
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}
