import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

function renderAndGetCameraProps(scannerProps) {
  render(<qrScanner.QrScanner {...scannerProps} />);
  return CameraView.mock.lastCall[0];
}

test('scans QR codes only', () => {
  expect(renderAndGetCameraProps().barcodeScannerSettings).toEqual({
    barcodeTypes: ['qr'],
  });
});

test('enables the torch', () => {
  expect(renderAndGetCameraProps({ isTorchOn: true }).enableTorch).toBe(true);
});

test.each([
  ['LONTAR:PICKUP:7KQ4M9XD', 'LONTAR:PICKUP:7KQ4M9XD'],
  [undefined, ''],
])('reports the data %j as the payload %j', (data, expectedPayload) => {
  const onScan = jest.fn();
  renderAndGetCameraProps({ onScan }).onBarcodeScanned({ type: 'qr', data });
  expect(onScan).toHaveBeenCalledWith(expectedPayload);
});
