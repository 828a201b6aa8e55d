import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

/**
 * A temporary copy of a file, which the receiver deletes. A camera photo has no `sizeBytes`.
 * @typedef {{ uri: string, isPhoto: boolean, sizeBytes?: number }} PickedFile
 */

/** Each method resolves with a PickedFile, or with null when nothing was picked. */
export const filePicker = {
  async pickPhoto() {
    // Any other quality re-encodes the photo, so its size would not be the size as picked.
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 1,
    });
    return convertPhotoResult(result);
  },

  /** Returns the photo that was picked while Android had ended the app's process. */
  async getPendingPhoto() {
    return convertPhotoResult(await getPendingResultAsync());
  },

  async pickPdf() {
    const result = await getDocumentAsync({ type: 'application/pdf' });
    const asset = result.assets?.[0];
    return asset
      ? { uri: asset.uri, sizeBytes: asset.size, isPhoto: false }
      : null;
  },
};

function convertPhotoResult(result) {
  const asset = result?.assets?.[0];
  return asset
    ? { uri: asset.uri, sizeBytes: asset.fileSize, isPhoto: true }
    : null;
}
