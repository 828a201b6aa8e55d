import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getPagedItems } from '../../api/queryOptions';
import { spacing, useTheme } from '../../theme';
import { Button } from '../buttons/Button';
import { FadeIn } from '../feedback/FadeIn';
import { QueryContent } from '../feedback/QueryContent';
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
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('common.retry')}
      onPress={query.fetchNextPage}
    />
  );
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
