import { openSettings } from 'expo-linking';
import { raiseBrightness } from './brightness';
import { camera } from './camera';
import { checkout } from './checkout';
import { convertPhoto } from './convertPhoto';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { network } from './network';
import { qrScanner } from './qrScanner';
import { secureStore } from './secureStore';

/** Every adapter except PdfViewer, whose import throws in Expo Go; entry points add that one. */
export const nativeAdapters = {
  camera,
  checkout,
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
  qrScanner,
  raiseBrightness,
  secureStore,
};
