import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState, OfflineState, Spinner } from '../../../components';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { createThemedStyles, spacing } from '../../../theme';
import { useFileSource } from '../hooks/useFileSource';
import { PDF_MIME } from '../utils/fileRules';
import { FullResolutionImage } from './FullResolutionImage';
import { RotatedView } from './RotatedView';
import { ZoomableView } from './ZoomableView';

/** One file of the viewer, or its loading, offline or failed state. The last two call `onAvailabilityChange(false)`. */
export function ViewerPage({ file, onAvailabilityChange, ...viewProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useFileSource(file);
  const isAvailable = !['offline', 'failed'].includes(source.status);

  useEffect(() => {
    onAvailabilityChange?.(isAvailable);
  }, [isAvailable, onAvailabilityChange]);

  if (source.status === 'offline') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <OfflineState />
      </ScrollView>
    );
  }
  if (source.status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <ErrorState
          title={t('attachments.viewer.failedTitle')}
          message={t('attachments.viewer.failedMessage')}
          onRetry={source.reloadFile}
        />
      </ScrollView>
    );
  }
  return (
    <>
      {source.status === 'ready' && (
        <FileView file={file} source={source} {...viewProps} />
      )}
      {!source.isLoaded && (
        <Spinner
          size="large"
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </>
  );
}

function FileView({
  file,
  source,
  size,
  quarterTurns,
  isZoomed,
  onZoomChange,
}) {
  const { PdfViewer } = useAdapters();
  const styles = useStyles();

  // The PDF view zooms by itself, and redraws its text at each scale.
  if (file.mime === PDF_MIME) {
    return (
      <RotatedView size={size} quarterTurns={quarterTurns}>
        <PdfViewer
          key={source.loadKey}
          url={source.uri}
          style={styles.pdf}
          onLoad={source.onLoad}
          onError={source.onError}
          onZoomChange={onZoomChange}
        />
      </RotatedView>
    );
  }
  return (
    <ZoomableView size={size} isZoomed={isZoomed} onZoomChange={onZoomChange}>
      <RotatedView size={size} quarterTurns={quarterTurns}>
        <FullResolutionImage file={file} source={source} size={size} />
      </RotatedView>
    </ZoomableView>
  );
}

const useStyles = createThemedStyles(colors => ({
  failure: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
  spinner: { justifyContent: 'center', pointerEvents: 'none' },
  pdf: { flex: 1, backgroundColor: colors.background },
}));
