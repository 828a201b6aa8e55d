import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  DetailRow,
  FooterHint,
  Notice,
  OnlineButton,
  Row,
  Screen,
  ScreenHeader,
} from '../../../components';
import { formatLongDate } from '../../../utils/dates';
import { formatIdentifier } from '../../../utils/format';
import { AccountHeader } from '../../profile/components/AccountHeader';
import { RoleField } from '../components/RoleField';
import { StaffChangeSheet } from '../components/StaffChangeSheet';
import { useStaff } from '../hooks/useStaff';
import { isLastAdministrator } from '../utils/staffRules';

/** Opens from the list, which has loaded the staff. */
export function StaffMemberScreen({ route }) {
  const { t } = useTranslation();
  const staff = useStaff().data;
  const [pendingChange, setPendingChange] = useState(null);
  const member = staff.find(({ uid }) => uid === route.params.uid);
  const isProtected = isLastAdministrator(member, staff);
  const activationChange = member.active ? 'deactivate' : 'reactivate';

  const footer = (
    <>
      {isProtected && (
        <FooterHint icon="lock-closed-outline">
          {t('errors.codes.last_administrator')}
        </FooterHint>
      )}
      <OnlineButton
        variant={member.active ? 'danger' : 'primary'}
        label={t(`admin.staff.${activationChange}`)}
        disabled={isProtected}
        onPress={() => setPendingChange(activationChange)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('admin.staff.account')} />}
      footer={footer}
    >
      <AccountHeader
        account={member}
        subtitle={
          <Row>
            <Chip
              tone={member.active ? 'success' : 'neutral'}
              label={t(member.active ? 'admin.active' : 'admin.deactivated')}
            />
          </Row>
        }
      />
      <Card>
        <DetailRow
          label={t('admin.staff.signsInWith')}
          value={formatIdentifier(member.identifier)}
        />
        <DetailRow
          label={t('admin.staff.addedOn')}
          value={formatLongDate(member.createdAt)}
        />
      </Card>
      <RoleField
        roles={isProtected ? ['admin'] : undefined}
        value={member.role}
        onChange={role =>
          setPendingChange(role === 'admin' ? 'promote' : 'demote')
        }
      />
      {isProtected && <Notice message={t('admin.staff.lastAdministrator')} />}
      {pendingChange && (
        <StaffChangeSheet
          member={member}
          change={pendingChange}
          onClose={() => setPendingChange(null)}
        />
      )}
    </Screen>
  );
}
