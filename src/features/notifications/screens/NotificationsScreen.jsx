import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  SectionLabel,
} from '../../../components';
import { getRowType } from '../../../utils/sectionRows';
import { InboxSkeleton } from '../components/InboxSkeleton';
import { NotificationCard } from '../components/NotificationCard';
import { useInbox } from '../hooks/useInbox';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, rows } = useInbox();

  function renderRow({ item }) {
    const { section, applicationId } = item;
    return section ? (
      <SectionLabel>{t(`notifications.sections.${section}`)}</SectionLabel>
    ) : (
      <NotificationCard
        notification={item}
        onPress={() =>
          navigation.navigate('ApplicationDetail', { applicationId })
        }
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="notifications-outline"
      tone="info"
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
      action={{
        label: t('notifications.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Applications' }),
      }}
    />
  );
  return (
    <ScreenFrame header={<ScreenHeader title={t('notifications.title')} />}>
      <PagedList
        query={query}
        items={rows}
        getItemType={getRowType}
        renderItem={renderRow}
        skeleton={<InboxSkeleton />}
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}
