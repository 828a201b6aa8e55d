/** Stores a resident's query on the device for offline use. */
export const persistedQueryOptions = { meta: { isPersisted: true } };

/** For data that most screens read. While one screen keeps it current, opening another sends no request. */
export const sharedQueryOptions = {
  refetchOnMount: query =>
    query.getObserversCount() <= 1 || query.state.isInvalidated,
};

/** Options of useInfiniteQuery for a `{ items, nextCursor }` list. */
export const pagedQueryOptions = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

export function getPagedItems(query) {
  return query.data?.pages.flatMap(page => page.items) ?? [];
}
