import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

// Production also counts applications that wait for the resident, which an officer cannot process.
const workCountKeysBySegment = {
  review: 'review',
  production: 'readyToPrint',
  delivery: 'delivery',
};

/** Offers to clear the filters, or else to open another segment that has work. */
export function QueueEmptyState({
  segment,
  counts,
  filters,
  onChangeSegment,
  onClearFilters,
}) {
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
  const nextSegment = Object.keys(workCountKeysBySegment).find(
    name => name !== segment && counts?.[workCountKeysBySegment[name]] > 0,
  );
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t(`queue.empty.${segment}.title`)}
      message={t(`queue.empty.${segment}.message`)}
      action={
        nextSegment && {
          label: t(`queue.openSegment.${nextSegment}`),
          trailingIcon: 'arrow-forward',
          onPress: () => onChangeSegment(nextSegment),
        }
      }
    />
  );
}
