import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { selectHasWriteFailed } from '../../../store/slices/storageSlice';

export function StorageFailureNotice() {
  const { t } = useTranslation();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <Notice
      role="alert"
      tone="danger"
      icon="alert-circle-outline"
      title={t('apply.storageFailure.title')}
      message={t('apply.storageFailure.message')}
    />
  );
}
