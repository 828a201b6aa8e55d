/** Stores a resident's query on the device for offline use. */
export const persistedQueryOptions = { meta: { isPersisted: true } };

/** Options of useInfiniteQuery for a `{ items, nextCursor }` list. */
export const pagedQueryOptions = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

export function getPagedItems(query) {
  return query.data?.pages.flatMap(page => page.items) ?? [];
}
