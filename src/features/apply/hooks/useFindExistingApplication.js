import { OPEN_STATES } from '../../applications/utils/openStates';
import { useDrafts } from './useDrafts';
import { useUnfinishedApplications } from './useUnfinishedApplications';

/** Returns a function that finds a type's open application or, without one, its latest draft. */
export function useFindExistingApplication() {
  const serverRows = useUnfinishedApplications().data ?? [];
  const openRows = serverRows.filter(row => OPEN_STATES.includes(row.state));
  const rows = [...openRows, ...useDrafts()];
  return typeId => rows.find(row => row.typeId === typeId);
}
