import { camera } from '../../src/adapters/camera';
import { convertPhoto } from '../../src/adapters/convertPhoto';
import { crypto } from '../../src/adapters/crypto';
import { filePicker } from '../../src/adapters/filePicker';
import { checkout } from './checkout';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { fileStore } from './fileStore';
import { network } from './network';
import { PdfViewer } from './PdfViewer';
import { qrScanner } from './qrScanner';

export const browserAdapters = {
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
  openSettings: async () => window.alert('A phone opens its settings here.'),
  PdfViewer,
  qrScanner,
  raiseBrightness: () => () => {},
  secureStore: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
};
