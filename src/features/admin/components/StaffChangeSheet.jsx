import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ConfirmSheet, Notice, showToast } from '../../../components';
import { selectUid } from '../../../store/slices/authSlice';
import { useUpdateStaffMember } from '../hooks/useStaff';

const patchesByChange = {
  promote: { role: 'admin' },
  demote: { role: 'officer' },
  deactivate: { active: false },
  reactivate: { active: true },
};

/** @param {{ change: keyof typeof patchesByChange }} props */
export function StaffChangeSheet({ member, change, onClose }) {
  const { t } = useTranslation();
  const isOwnAccount = useSelector(selectUid) === member.uid;
  const textPrefix = `admin.staff.changes.${change}`;
  const mutation = useUpdateStaffMember(member.uid, {
    onSuccess: () => {
      onClose();
      showToast(t(`${textPrefix}.result`));
    },
  });

  return (
    <ConfirmSheet
      isDestructive={change === 'deactivate'}
      title={t(`${textPrefix}.title`)}
      message={t(`${textPrefix}.message`, { fullName: member.fullName })}
      confirmLabel={t(`${textPrefix}.confirm`)}
      mutation={mutation}
      onConfirm={() => mutation.mutate(patchesByChange[change])}
      onClose={onClose}
    >
      {isOwnAccount && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t('admin.staff.ownAccountWarning')}
        />
      )}
    </ConfirmSheet>
  );
}
