import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { TorchButton } from '../../attachments/components/TorchButton';
import { useScanDeduplication } from '../hooks/useScanDeduplication';

/** Fills its parent with the camera. `onScan` receives the payload of a QR code, unless `isPaused`. */
export function ScannerViewfinder({ isPaused, onScan, onMountError }) {
  const styles = useStyles();
  const { QrScanner } = useAdapters().qrScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleScan = useScanDeduplication({ isPaused, onScan });

  return (
    <>
      <QrScanner
        isTorchOn={isTorchOn}
        style={StyleSheet.absoluteFill}
        onScan={handleScan}
        onMountError={onMountError}
      />
      <View style={styles.overlay}>
        <View style={styles.frame} />
        <View style={styles.torch}>
          <TorchButton
            isTorchOn={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  frame: {
    width: '62%',
    maxWidth: 280,
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.heroAccent,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', top: spacing.md, right: spacing.lg },
}));
