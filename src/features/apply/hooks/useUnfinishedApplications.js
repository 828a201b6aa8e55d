import { sharedQueryOptions } from '../../../api/queryOptions';
import { useApplications } from '../../applications/hooks/useApplications';
import { isFinished } from '../../applications/utils/stages';

/** The server's drafts and open applications, as ApplicationSummary rows. */
export function useUnfinishedApplications() {
  return useApplications({
    ...sharedQueryOptions,
    select: selectUnfinishedRows,
  });
}

function selectUnfinishedRows({ pages: [firstPage] }) {
  return firstPage.items.filter(row => !isFinished(row));
}
