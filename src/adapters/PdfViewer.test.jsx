import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import Pdf from 'react-native-pdf';
import { downloads, getDownloadDirectory } from './downloads';
import { PdfViewer } from './PdfViewer';

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('react-native-pdf', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

const SIGNED_URL = 'https://lontar.example/attachments/1/content?signature=a';
const downloadFile = jest.spyOn(File, 'downloadFileAsync');

beforeEach(async () => {
  await downloads.deleteDownloads();
  downloadFile.mockImplementation(async (_url, file) => file.create());
});

async function renderViewer(props) {
  render(<PdfViewer url={SIGNED_URL} {...props} />);
  await act(async () =>
    fireEvent(screen.getByTestId('pdf-container'), 'layout', {
      nativeEvent: { layout: { width: 390 } },
    }),
  );
}

const closeViewer = () => act(async () => screen.unmount());

test('gives the native view a local copy instead of the URL', async () => {
  await renderViewer();
  const [copy] = getDownloadDirectory().list();
  expect(Pdf.mock.lastCall[0].source).toEqual({ uri: copy.uri });
});

test('deletes the copy on closing', async () => {
  await renderViewer();
  await closeViewer();
  expect(getDownloadDirectory().list()).toEqual([]);
});

test('deletes a copy whose download finishes after closing', async () => {
  downloadFile.mockImplementation(async (_url, file, { signal }) => {
    await new Promise(resolve => signal.addEventListener('abort', resolve));
    file.create();
  });
  await renderViewer();

  await closeViewer();

  expect(getDownloadDirectory().list()).toEqual([]);
});

test('keeps a local file on closing', async () => {
  const queuedFile = new File(Paths.document, 'queued.pdf');
  queuedFile.create();
  await renderViewer({ url: queuedFile.uri });

  await closeViewer();

  expect(queuedFile.exists).toBe(true);
});

test('reports a failed download', async () => {
  const error = new Error('response has status 403');
  const onError = jest.fn();
  downloadFile.mockRejectedValue(error);

  await renderViewer({ onError });

  expect(onError).toHaveBeenCalledWith(error);
});

test.each([
  [1.001, false],
  [2, true],
])('at scale %d reports isZoomed as %s', async (scale, expectedIsZoomed) => {
  const onZoomChange = jest.fn();
  await renderViewer({ onZoomChange });

  Pdf.mock.lastCall[0].onScaleChanged(scale);

  expect(onZoomChange).toHaveBeenCalledWith(expectedIsZoomed);
});
