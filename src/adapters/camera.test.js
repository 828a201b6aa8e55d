import { Camera } from 'expo-camera';
import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  },
}));

beforeEach(() => jest.clearAllMocks());

test('reads the permission without prompting', async () => {
  expect(await camera.getPermission()).toEqual({ status: 'undetermined' });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the answer to the permission prompt', async () => {
  expect(await camera.requestPermission()).toEqual({ status: 'granted' });
});
