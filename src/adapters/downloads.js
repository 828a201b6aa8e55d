import { fetch } from 'expo/fetch';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError, readApiError } from '../api/ApiError';
import { deleteIfExists } from './deleteIfExists';

// Android's HTTP client has no timeout of its own.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Deleted at each start and at sign-out. */
export const getDownloadDirectory = () =>
  new Directory(Paths.cache, 'downloads');

export const downloads = {
  /** Streams `url` to the cache and opens the system sheet that saves or shares the file. */
  async downloadAndShare({ url, headers, fileName }) {
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    const response = await fetch(url, { headers, signal }).catch(
      throwNetworkError,
    );
    if (!response.ok) throw await readApiError(response);

    const file = new File(getDownloadDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await response.body.pipeTo(file.writableStream()).catch(throwNetworkError);
    await shareAsync(file.uri, {
      mimeType: response.headers.get('Content-Type'),
    });
  },

  async deleteDownloads() {
    deleteIfExists(getDownloadDirectory());
  },
};

function throwNetworkError() {
  throw new ApiError();
}
