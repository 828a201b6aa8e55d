import { getPagedItems } from '../../../api/queryOptions';
import { useDrafts } from '../../apply/hooks/useDrafts';
import { buildListRows, listStateFilters } from '../utils/applicationList';
import { useApplications } from './useApplications';

/**
 * Filters the cached list, which also works offline.
 * When that list has further pages, the server's filtered list replaces it on arrival.
 */
export function useFilteredApplications(selectedState) {
  const drafts = useDrafts();
  const unfilteredQuery = useApplications();
  const query = useApplications({
    states: selectedState && unfilteredQuery.hasNextPage ? [selectedState] : [],
  });
  const stateCounts = {
    ...unfilteredQuery.data?.pages[0].stateCounts,
    Draft: drafts.length,
  };

  return {
    query,
    rows: buildListRows({
      serverRows: getPagedItems(query.data ? query : unfilteredQuery),
      drafts,
      selectedState,
    }),
    filters: listStateFilters({
      stateCounts,
      serverRows: getPagedItems(unfilteredQuery),
      selectedState,
    }),
    totalCount: Object.values(stateCounts).reduce((sum, count) => sum + count),
  };
}
