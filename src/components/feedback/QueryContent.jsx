import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errors';
import { ErrorState, OfflineState } from './LoadFailureStates';
import { SkeletonCards } from './Skeleton';

/** Calls `children(data)` once `query` has data, and shows its offline, error or loading state until then. */
export function QueryContent({
  query,
  skeleton = <SkeletonCards />,
  children,
}) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);

  if (query.isPaused) return <OfflineState />;
  if (query.isError) {
    return (
      <ErrorState
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}
