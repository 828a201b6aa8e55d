import { useTranslation } from 'react-i18next';
import { IconListItem } from './IconListItem';
import { WarningCard } from './WarningCard';

const iconsByKind = { forms: 'create-outline', uploads: 'images-outline' };

export function UnsyncedWorkCard({ unsyncedWork }) {
  const { t } = useTranslation();
  return (
    <WarningCard title={t('apply.drafts.notSynced')}>
      {unsyncedWork.map(({ kind, count }) => (
        <IconListItem key={kind} icon={iconsByKind[kind]} iconColor="warning">
          {t(`apply.unsynced.${kind}`, { count })}
        </IconListItem>
      ))}
    </WarningCard>
  );
}
