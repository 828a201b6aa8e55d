import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { getPagedItems } from '../../api/queryOptions';
import { spacing } from '../../theme';
import { RetryButton } from '../buttons/RetryButton';
import { FadeIn } from '../feedback/FadeIn';
import { QueryContent } from '../feedback/QueryContent';
import { Spinner } from '../feedback/Spinner';
import { useRefreshControl } from '../screen/useRefreshControl';

/**
 * Shows an infinite `query` inside a ScreenFrame, with its loading, empty, error and offline states.
 * `items` replaces the query's items when the caller adds section labels or local rows; each needs an `id`.
 */
export function PagedList({
  query,
  items = getPagedItems(query),
  renderItem,
  skeleton,
  emptyState,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={info => (
        <FadeIn style={styles.item}>{renderItem(info)}</FadeIn>
      )}
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      // The default keeps the old first row in view, which hides a row that was just added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <Spinner style={styles.spinner} />;
  if (!query.isFetchNextPageError) return null;
  return <RetryButton onPress={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  empty: { flexGrow: 1, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
