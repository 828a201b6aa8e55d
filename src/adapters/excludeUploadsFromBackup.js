import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { getUploadDirectory } from './fileStore';

/** Keeps queued files out of iCloud and computer backups. Android's manifest disables all backup. */
export async function excludeUploadsFromBackup() {
  if (Platform.OS !== 'ios') return;
  const directory = getUploadDirectory();
  directory.create({ idempotent: true });
  // The library prepends the scheme itself. The flag covers everything under the directory.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(
    directory.uri.replace('file://', ''),
  );
}
