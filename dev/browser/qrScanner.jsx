import decodeQrCode from 'jsqr';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../src/components';

/** Reads a QR code from a chosen image, such as a screenshot of the resident's pickup code. */
function QrScanner({ style, onScan }) {
  const [hasFailed, setHasFailed] = useState(false);

  async function scanChosenImage({ target: input }) {
    const [file] = input.files;
    // Choosing the same file again fires no change event unless the input is cleared.
    input.value = '';
    const qrCode = await decodeImage(file).catch(() => null);
    setHasFailed(!qrCode);
    if (qrCode) onScan(qrCode.data);
  }

  return (
    <View style={style}>
      <label style={labelStyle}>
        <Icon name="qr-code-outline" size={56} color="onHeroSecondary" />
        <Text color="onHero" align="center" style={{ maxWidth: 160 }}>
          {hasFailed
            ? 'No QR code found. Choose another image'
            : 'Choose an image of a QR code'}
        </Text>
        <input
          type="file"
          accept="image/*"
          style={inputStyle}
          onChange={scanChosenImage}
        />
      </label>
    </View>
  );
}

async function decodeImage(file) {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return decodeQrCode(
    context.getImageData(0, 0, width, height).data,
    width,
    height,
  );
}

/** Needs no camera, but reports a denial when the site's camera is blocked, so that state can be tried. */
async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  const granted = state !== 'denied';
  return {
    granted,
    status: granted ? 'granted' : 'denied',
    canAskAgain: false,
  };
}

export const qrScanner = {
  QrScanner,
  getPermission,
  requestPermission: getPermission,
};

const labelStyle = {
  flex: 1,
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 12,
  paddingBottom: 24,
  background: 'radial-gradient(#3C4654, #151A24)',
};

const inputStyle = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};
