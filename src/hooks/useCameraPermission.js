import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../runtime/RuntimeContext';

const QUERY_KEY = ['cameraPermission'];

/**
 * Asks for the camera on first use, and checks again when the app returns from the device settings.
 * `permission` is undefined until the system answers.
 * @param {'camera' | 'qrScanner'} adapterName
 */
export function useCameraPermission(adapterName = 'camera') {
  const camera = useAdapters()[adapterName];
  const queryClient = useQueryClient();

  async function resolvePermission() {
    const permission = await camera.getPermission();
    return permission.status === 'undetermined'
      ? camera.requestPermission()
      : permission;
  }

  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
  }

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: resolvePermission,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
  return { permission: query.data, requestPermission };
}
