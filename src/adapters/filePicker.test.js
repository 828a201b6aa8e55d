import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const uri = 'file:///cache/picked';
const cancelledResult = { canceled: true, assets: null };

test.each([
  ['pickPhoto', launchImageLibraryAsync, { uri, fileSize: 1234 }, true],
  ['getPendingPhoto', getPendingResultAsync, { uri, fileSize: 1234 }, true],
  ['pickPdf', getDocumentAsync, { uri, size: 1234 }, false],
])(
  '%s returns the file with its size as picked',
  async (method, nativePicker, asset, isPhoto) => {
    nativePicker.mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await filePicker[method]()).toEqual({
      uri,
      sizeBytes: 1234,
      isPhoto,
    });
  },
);

test.each([
  ['pickPhoto', cancelledResult, launchImageLibraryAsync],
  ['pickPdf', cancelledResult, getDocumentAsync],
  ['getPendingPhoto', null, getPendingResultAsync],
  ['getPendingPhoto', { code: 'ERR_FAILED_TO_READ' }, getPendingResultAsync],
])(
  '%s returns null for the result %j',
  async (method, result, nativePicker) => {
    nativePicker.mockResolvedValue(result);
    expect(await filePicker[method]()).toBeNull();
  },
);
