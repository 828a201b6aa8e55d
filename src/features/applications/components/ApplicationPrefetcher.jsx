import { useSelector } from 'react-redux';
import { selectDeletedIds } from '../../../store/slices/draftsSlice';
import { useUnfinishedApplications } from '../../apply/hooks/useUnfinishedApplications';
import { useApplication } from '../hooks/useApplication';

/** Keeps every draft and open application in the persisted cache, so that it opens offline unvisited. */
export function ApplicationPrefetcher() {
  const rows = useUnfinishedApplications().data ?? [];
  const deletedIds = useSelector(selectDeletedIds);
  return rows
    .filter(({ id }) => !deletedIds.includes(id))
    .map(({ id }) => <ApplicationObserver key={id} applicationId={id} />);
}

function ApplicationObserver({ applicationId }) {
  useApplication(applicationId);
  return null;
}
