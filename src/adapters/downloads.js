import { fetch } from 'expo/fetch';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError } from '../api/ApiError';
import { deleteIfExists } from './deleteIfExists';

/** Deleted at each start and at sign-out. */
export const getDownloadDirectory = () =>
  new Directory(Paths.cache, 'downloads');

export const downloads = {
  /** Streams `url` to the cache and opens the system sheet that saves or shares the file. */
  async downloadAndShare({ url, headers, fileName }) {
    const response = await fetch(url, { headers }).catch(() => {
      throw new ApiError();
    });
    if (!response.ok) throw new ApiError({ status: response.status });

    const file = new File(getDownloadDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await response.body.pipeTo(file.writableStream());
    await shareAsync(file.uri, {
      mimeType: response.headers.get('Content-Type'),
    });
  },

  async deleteDownloads() {
    deleteIfExists(getDownloadDirectory());
  },
};
