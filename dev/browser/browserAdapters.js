import { crypto } from '../../src/adapters/crypto';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { network } from './network';
import { PdfViewer } from './PdfViewer';

export const browserAdapters = {
  createWebSocket: url => new WebSocket(url),
  crypto,
  DatePicker,
  downloads,
  httpAdapter: 'xhr',
  network,
  openSettings: async () => window.alert('A phone opens its settings here.'),
  PdfViewer,
  secureStore: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
};
