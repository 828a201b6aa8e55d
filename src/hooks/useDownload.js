import { useMutation } from '@tanstack/react-query';
import { buildAuthorizationHeader } from '../api/client';
import { showErrorToast } from '../components';
import { useRuntime } from '../runtime/RuntimeContext';

/** A mutation that takes `{ path, fileName }` and offers the API's file to save or share. */
export function useDownload() {
  const { adapters, api } = useRuntime();
  return useMutation({
    mutationFn: ({ path, fileName }) =>
      api.runAuthorized(accessToken =>
        adapters.downloads.downloadAndShare({
          url: api.resolveUrl(path),
          headers: buildAuthorizationHeader(accessToken),
          fileName,
        }),
      ),
    onError: showErrorToast,
  });
}
