import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../runtime/RuntimeContext';
import { signOut } from '../../../store/authThunks';
import { selectUid } from '../../../store/slices/authSlice';
import { upsertItem } from '../../../utils/arrays';
import { reportKeys } from '../../report/api/reportKeys';
import {
  createStaffMember,
  listStaff,
  updateStaffMember,
} from '../api/adminApi';

const staffKey = ['staff'];

export function useStaff() {
  const api = useApi();
  return useQuery({ queryKey: staffKey, queryFn: () => listStaff(api) });
}

/** A mutation that takes a StaffInput. */
export function useCreateStaffMember({ onSuccess, onError }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => createStaffMember(api, input),
    onSuccess: member => {
      queryClient.invalidateQueries({ queryKey: staffKey });
      queryClient.invalidateQueries({ queryKey: reportKeys.officeStatus });
      onSuccess(member);
    },
    onError,
  });
}

/** A mutation that takes a StaffPatch. A change to the user's own account applies to the app at once. */
export function useUpdateStaffMember(uid, { onSuccess }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const ownUid = useSelector(selectUid);

  function updateOwnAccount({ active, role }) {
    if (active) {
      queryClient.setQueryData(queryKeys.profile, profile => ({
        ...profile,
        role,
      }));
    } else {
      dispatch(signOut());
    }
  }

  return useMutation({
    mutationFn: patch => updateStaffMember(api, uid, patch),
    onSuccess: member => {
      queryClient.setQueryData(staffKey, staff =>
        upsertItem(staff, member, 'uid'),
      );
      onSuccess();
      if (uid === ownUid) updateOwnAccount(member);
    },
  });
}
