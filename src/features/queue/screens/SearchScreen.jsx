import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import {
  EmptyState,
  PagedList,
  ScreenFrame,
  ScreenHeader,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import { joinWithDots } from '../../../utils/format';
import { StateChip } from '../../applications/components/StateChip';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { QueueCard } from '../components/QueueCard';
import { QueueSkeleton } from '../components/QueueSkeleton';
import { SearchInput } from '../components/SearchInput';
import { useSearch } from '../hooks/useSearch';

/** The optional `term` parameter starts a search. */
export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const initialTerm = route.params?.term ?? '';
  const [text, setText] = useState(initialTerm);
  const { query, hasTerm } = useSearch(text);

  function openResult({ id: applicationId }) {
    Keyboard.dismiss();
    navigation.navigate('Review', { applicationId });
  }

  const renderItem = ({ item }) => (
    <QueueCard
      item={item}
      subtitle={joinWithDots(
        item.reference,
        getShortTypeName(item.typeName, item.typeCode),
      )}
      time={formatShortDate(item.submittedAt)}
      onPress={() => openResult(item)}
    >
      <StateChip application={item} />
    </QueueCard>
  );

  const header = (
    <ScreenHeader>
      <SearchInput value={text} autoFocus={!initialTerm} onChange={setText} />
    </ScreenHeader>
  );
  return (
    <ScreenFrame header={header}>
      {hasTerm ? (
        <PagedList
          query={query}
          renderItem={renderItem}
          contentContainerStyle={styles.content}
          skeleton={<QueueSkeleton />}
          emptyState={
            <EmptyState
              icon="search"
              tone="warning"
              title={t('queue.search.emptyTitle')}
              message={t('queue.search.emptyMessage')}
            />
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="search"
            title={t('queue.search.promptTitle')}
            message={t('queue.search.promptMessage')}
          />
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // Without flexGrow an EmptyState stays at the top, clear of the keyboard.
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
