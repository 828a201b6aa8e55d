import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPagedItems } from '../../../api/queryOptions';
import {
  EmptyState,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
} from '../../../components';
import { spacing } from '../../../theme';
import { AccessLogCard } from '../components/AccessLogCard';
import { useAccessLog } from '../hooks/useAccessLog';
import { groupEntriesByDay } from '../utils/groupEntriesByDay';

export function AccessLogScreen({ navigation }) {
  const { t } = useTranslation();
  const accessLogQuery = useAccessLog();

  function renderRow({ item: { dayLabel, entry } }) {
    if (dayLabel) return <SectionLabel>{dayLabel}</SectionLabel>;
    const { applicationId } = entry;
    return (
      <AccessLogCard
        entry={entry}
        onPress={() =>
          navigation.navigate('ApplicationDetail', { applicationId })
        }
      />
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader />}>
      <PagedList
        query={accessLogQuery}
        items={groupEntriesByDay(getPagedItems(accessLogQuery))}
        getItemType={row => (row.dayLabel ? 'day' : 'entry')}
        renderItem={renderRow}
        ListHeaderComponent={
          <ScreenTitle
            title={t('privacy.accessLog.heading')}
            subtitle={t('privacy.accessLog.subtitle')}
          />
        }
        ListHeaderComponentStyle={styles.title}
        emptyState={
          <EmptyState
            icon="eye-off-outline"
            title={t('privacy.accessLog.emptyTitle')}
            message={t('privacy.accessLog.emptyMessage')}
            action={{
              variant: 'secondary',
              label: t('privacy.accessLog.readNotice'),
              onPress: () => navigation.navigate('PrivacyNotice'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ title: { paddingBottom: spacing.md } });
