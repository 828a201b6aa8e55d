import { openSettings } from 'expo-linking';
import { camera } from './camera';
import { convertPhoto } from './convertPhoto';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { network } from './network';
import { secureStore } from './secureStore';

/** Every adapter except PdfViewer, whose import throws in Expo Go; entry points add that one. */
export const nativeAdapters = {
  camera,
  convertPhoto,
  createWebSocket: url => new WebSocket(url),
  crypto,
  DatePicker,
  downloads,
  filePicker,
  fileStore,
  httpAdapter: 'xhr',
  network,
  openSettings,
  secureStore,
};
