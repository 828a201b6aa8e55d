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
    .map(({ id, version }) => (
      <ApplicationObserver
        key={`${id}/${version}`}
        applicationId={id}
        version={version}
      />
    ));
}

// A cached copy of the listed `version` needs no request until a live update invalidates it.
function ApplicationObserver({ applicationId, version }) {
  useApplication(applicationId, {
    staleTime: query => (query.state.data?.version >= version ? Infinity : 0),
  });
  return null;
}
