import { openSettings } from 'expo-linking';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { network } from './network';
import { secureStore } from './secureStore';

/** Every adapter except PdfViewer, whose import throws in Expo Go; entry points add that one. */
export const nativeAdapters = {
  createWebSocket: url => new WebSocket(url),
  crypto,
  DatePicker,
  downloads,
  httpAdapter: 'xhr',
  network,
  openSettings,
  secureStore,
};
