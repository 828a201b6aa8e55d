import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  removeProfileCorrections,
  selectCorrectedIds,
} from '../../../store/slices/draftsSlice';
import { useApplication } from '../../applications/hooks/useApplication';

/** Removes the profile corrections of an application that was cancelled, or resubmitted on another device. */
export function ProfileCorrectionCleanup() {
  return useSelector(selectCorrectedIds, shallowEqual).map(id => (
    <CorrectedApplicationObserver key={id} applicationId={id} />
  ));
}

function CorrectedApplicationObserver({ applicationId }) {
  const dispatch = useDispatch();
  const state = useApplication(applicationId).data?.state;
  useEffect(() => {
    if (state && state !== 'Returned') {
      dispatch(removeProfileCorrections(applicationId));
    }
  }, [applicationId, dispatch, state]);
  return null;
}
