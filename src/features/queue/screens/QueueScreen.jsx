import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPagedItems } from '../../../api/queryOptions';
import { ScreenFrame, showToast } from '../../../components';
import { spacing } from '../../../theme';
import { useDocumentTypes } from '../../catalog/hooks/useDocumentTypes';
import { PrintedSheet } from '../../production/components/PrintedSheet';
import { QueueEmptyState } from '../components/QueueEmptyState';
import { QueueFilters } from '../components/QueueFilters';
import { QueueHeader } from '../components/QueueHeader';
import { QueueList } from '../components/QueueList';
import { ReviewNextButton } from '../components/ReviewNextButton';
import { useQueue } from '../hooks/useQueue';
import { useReviewNext } from '../hooks/useReviewNext';

export function QueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('review');
  const [filtersBySegment, setFiltersBySegment] = useState({});
  const [itemToPrint, setItemToPrint] = useState(null);
  const filters = filtersBySegment[segment] ?? {};
  const { query, counts } = useQueue(segment, filters);
  // QueueFilters remounts with each segment, so a query of its own would refetch the types.
  const documentTypes = useDocumentTypes().data ?? [];
  const reviewNext = useReviewNext({
    onLeased: leasedApplication =>
      navigation.navigate('Review', {
        applicationId: leasedApplication.id,
        leasedApplication,
        filters,
      }),
    onQueueEmpty: () => showToast(t('queue.noneAvailable')),
  });

  function openItem({ id: applicationId }) {
    if (segment === 'delivery')
      navigation.navigate('Delivery', { applicationId });
    else navigation.navigate('Review', { applicationId, filters });
  }

  function changeFilters(newFilters) {
    setFiltersBySegment({ ...filtersBySegment, [segment]: newFilters });
  }

  const canReviewNext = segment === 'review' && getPagedItems(query).length > 0;
  return (
    <ScreenFrame
      header={
        <QueueHeader
          segment={segment}
          counts={counts}
          onChangeSegment={setSegment}
          onSearch={() => navigation.navigate('Search')}
        />
      }
      footer={
        canReviewNext && (
          <ReviewNextButton
            isBusy={reviewNext.isPending}
            onPress={() => reviewNext.mutate(filters)}
          />
        )
      }
    >
      <QueueList
        key={segment}
        segment={segment}
        query={query}
        ListHeaderComponent={
          <QueueFilters
            filters={filters}
            documentTypes={documentTypes}
            hasFlaggedFilter={segment === 'review'}
            onChange={changeFilters}
          />
        }
        ListHeaderComponentStyle={styles.filters}
        emptyState={
          <QueueEmptyState
            segment={segment}
            counts={counts}
            filters={filters}
            onChangeSegment={setSegment}
            onClearFilters={() => changeFilters({})}
          />
        }
        onOpen={openItem}
        onMarkPrinted={setItemToPrint}
      />
      {itemToPrint && (
        <PrintedSheet item={itemToPrint} onClose={() => setItemToPrint(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
