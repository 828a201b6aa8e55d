import { randomUUID } from 'node:crypto';
import { TextInput, View } from 'react-native';
import { buildPermission, createFakeFileAdapters } from './fakeFileAdapters';

export function createFakeAdapters(overrides) {
  return {
    checkout: {
      openCheckout: jest.fn(async () => {}),
      consumeReturnLink: () => false,
    },
    createWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    crypto: fakeCrypto,
    DatePicker: FakeDatePicker,
    downloads: {
      downloadAndShare: jest.fn(async () => {}),
      deleteDownloads: jest.fn(async () => {}),
    },
    network: { subscribeToConnectivity: () => () => {} },
    openSettings: jest.fn(),
    PdfViewer: jest.fn(() => null),
    qrScanner: createFakeQrScanner(),
    raiseBrightness: jest.fn(() => jest.fn()),
    secureStore: createFakeSecureStore(),
    ...createFakeFileAdapters(),
    ...overrides,
  };
}

/** Tests fire `scan` and `mountError` events on the view. */
export function createFakeQrScanner(permission = buildPermission('granted')) {
  return {
    QrScanner: props => <View testID="qr-scanner" {...props} />,
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => buildPermission('granted')),
  };
}

function createFakeSecureStore() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

const fakeCrypto = {
  generateId: randomUUID,
  generateKey: async () => randomUUID(),
  encryptText: async (text, key) => key + Buffer.from(text).toString('base64'),
  async decryptText(ciphertext, key) {
    if (!ciphertext.startsWith(key))
      throw new Error('ciphertext was encrypted with another key');
    return Buffer.from(ciphertext.slice(key.length), 'base64').toString();
  },
};

function FakeDatePicker({ label, value, onChange, children }) {
  return (
    <>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </>
  );
}
