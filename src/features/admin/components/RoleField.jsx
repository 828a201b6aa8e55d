import { useTranslation } from 'react-i18next';
import { Column, OptionCard, SectionLabel } from '../../../components';

const iconsByRole = { officer: 'file-tray-full-outline', admin: 'key-outline' };

export function RoleField({ roles = ['officer', 'admin'], value, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('admin.staff.role')}</SectionLabel>
      <Column role="radiogroup" aria-label={t('admin.staff.role')}>
        {roles.map(role => (
          <OptionCard
            key={role}
            icon={iconsByRole[role]}
            title={t(`domain.roles.${role}`)}
            description={t(`admin.staff.roleDescriptions.${role}`)}
            isSelected={role === value}
            onPress={() => role !== value && onChange(role)}
          />
        ))}
      </Column>
    </>
  );
}
