import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

export function QueueEmptyState({ segment, filters, onClearFilters }) {
  const { t } = useTranslation();
  if (filters.typeId || filters.flagged) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('queue.empty.filtered.title')}
        message={t('queue.empty.filtered.message')}
        action={{
          variant: 'secondary',
          label: t('queue.filters.clear'),
          onPress: onClearFilters,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t(`queue.empty.${segment}.title`)}
      message={t(`queue.empty.${segment}.message`)}
    />
  );
}
