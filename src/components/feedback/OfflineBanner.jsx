import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Notice } from './Notice';

/** True inside a navigator whose user can make changes offline. */
export const CanEditOfflineContext = createContext(false);

export function OfflineBanner() {
  const { t } = useTranslation();
  const canEditOffline = useContext(CanEditOfflineContext);
  if (useIsOnline()) return null;
  return (
    <Notice
      role="status"
      aria-live="polite"
      tone="warning"
      icon="cloud-offline-outline"
      title={t(
        canEditOffline
          ? 'common.offlineBanner'
          : 'common.offlineBannerReadOnly',
      )}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
});
