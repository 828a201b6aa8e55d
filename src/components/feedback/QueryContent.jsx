import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errors';
import { EmptyState } from './EmptyState';
import { SkeletonCards } from './Skeleton';

/** Calls `children(data)` once `query` has data, and shows its offline, error or loading state until then. */
export function QueryContent({
  query,
  skeleton = <SkeletonCards />,
  children,
}) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{
          icon: 'refresh',
          label: t('common.retry'),
          onPress: query.refetch,
        }}
      />
    );
  }
  return skeleton;
}
