import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../../components';
import { ActivationGroups } from '../components/ActivationGroups';
import { DividedCard } from '../components/DividedCard';
import { StaffRow } from '../components/StaffRow';
import { StaffSkeleton } from '../components/StaffSkeleton';
import { useStaff } from '../hooks/useStaff';

export function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useStaff();

  const renderGroup = members => (
    <DividedCard>
      {members.map(member => (
        <StaffRow
          key={member.uid}
          member={member}
          onPress={() =>
            navigation.navigate('StaffMember', { uid: member.uid })
          }
        />
      ))}
    </DividedCard>
  );
  const footer = query.data && (
    <Button
      icon="person-add-outline"
      label={t('admin.staff.add')}
      onPress={() => navigation.navigate('AddStaffMember')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('admin.staff.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<StaffSkeleton />}>
        {staff => (
          <>
            <ActivationGroups items={staff} renderGroup={renderGroup} />
            {staff.length === 1 && (
              <EmptyState
                icon="people-outline"
                title={t('admin.staff.emptyTitle')}
                message={t('admin.staff.emptyMessage')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
