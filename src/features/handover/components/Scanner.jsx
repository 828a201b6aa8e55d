import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useAdapters } from '../../../runtime/RuntimeContext';
import { spacing } from '../../../theme';
import { ScannerViewfinder } from './ScannerViewfinder';

/** The camera, or the reason why there is none. Props go to ScannerViewfinder. */
export function Scanner(viewfinderProps) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const { permission, requestPermission } = useCameraPermission('qrScanner');
  const [hasMountFailed, setHasMountFailed] = useState(false);

  if (!permission) return null;
  if (!permission.granted) {
    const title = t('attachments.camera.deniedTitle');
    return permission.canAskAgain ? (
      <ScannerFallback
        title={title}
        message={t('handover.camera.denied')}
        action={{
          label: t('attachments.camera.allow'),
          onPress: requestPermission,
        }}
      />
    ) : (
      <ScannerFallback
        title={title}
        message={t('handover.camera.blocked')}
        action={{
          label: t('attachments.camera.openSettings'),
          onPress: openSettings,
        }}
      />
    );
  }
  if (hasMountFailed) {
    return (
      <ScannerFallback
        title={t('attachments.camera.unavailableTitle')}
        message={t('handover.camera.unavailable')}
        action={{
          label: t('common.retry'),
          onPress: () => setHasMountFailed(false),
        }}
      />
    );
  }
  return (
    <ScannerViewfinder
      {...viewfinderProps}
      onMountError={() => setHasMountFailed(true)}
    />
  );
}

function ScannerFallback(emptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.fallback}>
      <EmptyState icon="camera-outline" tone="warning" {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: spacing.lg },
});
