import { useSelector } from 'react-redux';
import { selectUid } from '../../../store/slices/authSlice';

/** Returns the lease of an Application or a QueueItem, or null unless another officer holds it. */
export function useColleagueLease({ lease }) {
  const uid = useSelector(selectUid);
  return lease && lease.officerUid !== uid ? lease : null;
}
