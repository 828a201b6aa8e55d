import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  Notice,
  RetryButton,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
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
        <ErrorNotice title={t('privacy.deletion.checkFailed')} error={error} />
        <RetryButton onPress={refetch} />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={NOTICE_HEIGHT} />
    </Skeleton>
  );
}
