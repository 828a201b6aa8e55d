import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, FieldError, IconButton, Row, Text } from '../../../components';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { FramingGuide } from './FramingGuide';
import { ShutterButton } from './ShutterButton';
import { TorchButton } from './TorchButton';

/** The live camera and its controls. `capture` is the result of usePhotoCapture. */
export function Viewfinder({ hint, capture, onOpenGallery, onMountError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraView } = useAdapters().camera;
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { isTorchOn, isFacingBack } = capture;

  return (
    <Column fill gap="lg" style={styles.container}>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          responsiveOrientationWhenOrientationLocked
          facing={isFacingBack ? 'back' : 'front'}
          enableTorch={isTorchOn && isFacingBack}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
        />
        <FramingGuide />
        {isFacingBack && (
          <TorchButton isTorchOn={isTorchOn} onPress={capture.toggleTorch} />
        )}
      </View>
      <Column gap="xs" style={styles.instructions}>
        <Text variant="subheading" align="center">
          {t('attachments.camera.guide')}
        </Text>
        <Text
          variant="bodySmall"
          color="textSecondary"
          align="center"
          numberOfLines={3}
        >
          {hint || t('attachments.camera.tip')}
        </Text>
        {capture.hasCaptureFailed && (
          <FieldError message={t('attachments.camera.captureFailed')} />
        )}
      </Column>
      <Row justify="space-evenly">
        <IconButton
          icon="images-outline"
          label={t('attachments.camera.chooseFromGallery')}
          disabled={capture.isCapturing}
          onPress={onOpenGallery}
        />
        <ShutterButton
          isBusy={!isReady || capture.isCapturing}
          onPress={() => capture.takePhoto(cameraRef.current)}
        />
        <IconButton
          icon="camera-reverse-outline"
          label={t('attachments.camera.switchCamera')}
          disabled={capture.isCapturing}
          onPress={capture.switchCamera}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { padding: spacing.lg, paddingTop: spacing.sm },
  instructions: { paddingHorizontal: spacing.lg },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
