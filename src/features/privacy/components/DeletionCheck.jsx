import { useTranslation } from 'react-i18next';
import { Button, Notice, Skeleton, SkeletonBlock } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../utils/errors';
import { DeletionBlockers } from './DeletionBlockers';

const NOTICE_HEIGHT = 40;

/** Says whether the account can be deleted. Offline and without a result, it leaves that to the banner. */
export function DeletionCheck({ blockersQuery }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: blockers, error, refetch } = blockersQuery;

  if (blockers?.length > 0) return <DeletionBlockers blockers={blockers} />;
  if (blockers) {
    return (
      <Notice
        icon="checkmark-circle-outline"
        message={t('privacy.deletion.notBlocked')}
      />
    );
  }
  if (!isOnline) return null;
  if (error) {
    return (
      <>
        <Notice
          role="alert"
          tone="danger"
          icon="alert-circle-outline"
          title={t('privacy.deletion.checkFailed')}
          message={getErrorMessage(error)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={refetch}
        />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={NOTICE_HEIGHT} />
    </Skeleton>
  );
}
