import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../../components';
import { IconListItem } from './IconListItem';

const iconsByKind = {
  forms: 'create-outline',
  uploads: 'images-outline',
  deletions: 'trash-outline',
};

export function UnsyncedWorkCard({ unsyncedWork }) {
  const { t } = useTranslation();
  return (
    <NoticeCard tone="warning" title={t('apply.drafts.notSynced')}>
      {unsyncedWork.map(({ kind, count }) => (
        <IconListItem key={kind} icon={iconsByKind[kind]} iconColor="warning">
          {t(`apply.unsynced.${kind}`, { count })}
        </IconListItem>
      ))}
    </NoticeCard>
  );
}
