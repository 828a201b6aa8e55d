import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column, ErrorState, OfflineState } from '../../../components';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { createThemedStyles, spacing, useTheme } from '../../../theme';
import { useFileSource } from '../hooks/useFileSource';
import { PDF_MIME } from '../utils/fileRules';
import { FullResolutionImage } from './FullResolutionImage';
import { RotatedView } from './RotatedView';
import { ZoomableView } from './ZoomableView';

/** One file of the viewer, or its loading, offline or failed state. The last two call `onAvailabilityChange(false)`. */
export function ViewerPage({ file, onAvailabilityChange, ...viewProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const source = useFileSource(file);
  const isAvailable = !['offline', 'failed'].includes(source.status);

  useEffect(() => {
    onAvailabilityChange?.(isAvailable);
  }, [isAvailable, onAvailabilityChange]);

  if (source.status === 'offline') {
    return (
      <Column fill style={styles.gutters}>
        <OfflineState />
      </Column>
    );
  }
  if (source.status === 'failed') {
    return (
      <Column fill style={styles.gutters}>
        <ErrorState
          title={t('attachments.viewer.failedTitle')}
          message={t('attachments.viewer.failedMessage')}
          onRetry={source.reloadFile}
        />
      </Column>
    );
  }
  return (
    <>
      {source.status === 'ready' && (
        <FileView file={file} source={source} {...viewProps} />
      )}
      {!source.isLoaded && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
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
  gutters: { padding: spacing.lg, paddingTop: spacing.sm },
  spinner: { pointerEvents: 'none' },
  pdf: { flex: 1, backgroundColor: colors.background },
}));
