import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
    />
  );
}

export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  );
}
