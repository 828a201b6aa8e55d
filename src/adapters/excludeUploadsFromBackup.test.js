import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { excludeUploadsFromBackup } from './excludeUploadsFromBackup';

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn() },
}));

const { excludeFromBackupKey } = ReactNativeBlobUtil.ios;
const uploadDirectory = new Directory(Paths.document, 'uploads');

beforeEach(() => excludeFromBackupKey.mockClear());

test('creates the directory on iOS, which flags only an existing one', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await excludeUploadsFromBackup();
  expect(uploadDirectory.exists).toBe(true);
});

test('passes the path of the directory without its scheme on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await excludeUploadsFromBackup();
  const [path] = excludeFromBackupKey.mock.lastCall;
  expect(`file://${path}`).toBe(uploadDirectory.uri);
});

test('does nothing on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await excludeUploadsFromBackup();
  expect(excludeFromBackupKey).not.toHaveBeenCalled();
});
