import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloads, getDownloadDirectory } from './downloads';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getReceiptFile = () => new File(getDownloadDirectory(), 'receipt.pdf');

function downloadReceipt() {
  return downloads.downloadAndShare({
    url: 'https://lontar.example/receipt',
    headers: { Authorization: 'Bearer access-1' },
    fileName: 'receipt.pdf',
  });
}

function buildResponse(overrides) {
  return {
    ok: true,
    status: 200,
    headers: new Headers({ 'Content-Type': 'application/pdf' }),
    body: new ReadableStream({
      start(controller) {
        controller.enqueue(Uint8Array.from(Buffer.from('%PDF-1.7')));
        controller.close();
      },
    }),
    ...overrides,
  };
}

beforeEach(() => {
  shareAsync.mockClear();
  fetch.mockResolvedValue(buildResponse());
});

test('writes the response body to the file', async () => {
  await downloadReceipt();

  expect(await getReceiptFile().text()).toBe('%PDF-1.7');
});

test('shares the file with the content type of the response', async () => {
  await downloadReceipt();

  expect(shareAsync).toHaveBeenCalledWith(getReceiptFile().uri, {
    mimeType: 'application/pdf',
  });
});

test('rejects with the problem document of a refused request', async () => {
  fetch.mockResolvedValue(
    buildResponse({
      ok: false,
      status: 401,
      json: async () => ({ code: 'unauthorized' }),
    }),
  );

  await expect(downloadReceipt()).rejects.toMatchObject({
    status: 401,
    code: 'unauthorized',
  });
});

test('rejects with a network error when the body is truncated', async () => {
  const body = new ReadableStream({
    start: controller => controller.error(new Error('connection reset')),
  });
  fetch.mockResolvedValue(buildResponse({ body }));

  await expect(downloadReceipt()).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('rejects with a network error after the timeout', async () => {
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
  fetch.mockImplementation(async (_url, { signal }) => {
    signal?.throwIfAborted();
    return buildResponse();
  });

  await expect(downloadReceipt()).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('deletes the downloaded files', async () => {
  await downloadReceipt();

  await downloads.deleteDownloads();

  expect(getReceiptFile().exists).toBe(false);
});
