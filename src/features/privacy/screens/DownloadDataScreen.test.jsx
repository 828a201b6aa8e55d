import { screen } from '@testing-library/react-native';
import { PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';
import { ApiError } from '../../../api/ApiError';

const BUTTON_NAME = 'Download ZIP file';

async function renderDownload() {
  const { adapters } = await renderApp({ route: ['DownloadData'] });
  return adapters.downloads;
}

test('downloads the export with the access token and offers it to save', async () => {
  const { downloadAndShare } = await renderDownload();
  await pressButton(BUTTON_NAME);
  expect(downloadAndShare).toHaveBeenCalledWith({
    url: 'https://lontar.example/me/export',
    headers: { Authorization: 'Bearer access-1' },
    fileName: 'lontar-data-2027-01-08.zip',
  });
});

test('shows a busy button during the download', async () => {
  const { downloadAndShare } = await renderDownload();
  downloadAndShare.mockReturnValue(PENDING_RESPONSE);
  await pressButton(BUTTON_NAME);
  expect(
    await screen.findByRole('button', { name: BUTTON_NAME, busy: true }),
  ).toBeDisabled();
});

test('reports a failed download', async () => {
  const { downloadAndShare } = await renderDownload();
  downloadAndShare.mockRejectedValue(new ApiError());
  await pressButton(BUTTON_NAME);
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('disables the download while offline', async () => {
  await renderDownload();
  await setOnline(false);
  expect(screen.getByRole('button', { name: BUTTON_NAME })).toBeDisabled();
});
