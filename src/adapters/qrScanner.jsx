import { CameraView } from 'expo-camera';
import { camera } from './camera';

const barcodeScannerSettings = { barcodeTypes: ['qr'] };

/** Calls `onScan` with the payload of a QR code, repeatedly while the code is in view. */
function QrScanner({ isTorchOn, style, onScan, onMountError }) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={barcodeScannerSettings}
      enableTorch={isTorchOn}
      style={style}
      // iOS reports no data for a QR code that holds bytes instead of text.
      onBarcodeScanned={({ data }) => onScan(data ?? '')}
      onMountError={onMountError}
    />
  );
}

export const qrScanner = {
  QrScanner,
  getPermission: camera.getPermission,
  requestPermission: camera.requestPermission,
};
