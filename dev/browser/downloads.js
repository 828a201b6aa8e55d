import { readApiError } from '../../src/api/ApiError';

export const downloads = {
  async downloadAndShare({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw await readApiError(response);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },

  // The browser owns downloaded files.
  async deleteDownloads() {},
};
