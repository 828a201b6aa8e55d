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
import { buildSectionRows, getRowType } from '../../../utils/sectionRows';
import { AccessLogCard } from '../components/AccessLogCard';
import { AccessLogSkeleton } from '../components/AccessLogSkeleton';
import { useAccessLog } from '../hooks/useAccessLog';
import { groupEntriesByDay } from '../utils/groupEntriesByDay';

export function AccessLogScreen({ navigation }) {
  const { t } = useTranslation();
  const accessLogQuery = useAccessLog();
  const entriesByDay = groupEntriesByDay(getPagedItems(accessLogQuery));

  function renderRow({ item: row }) {
    if (row.section) return <SectionLabel>{row.section}</SectionLabel>;
    const { applicationId } = row;
    return (
      <AccessLogCard
        entry={row}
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
        items={buildSectionRows(entriesByDay)}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={
          <ScreenTitle
            title={t('privacy.accessLog.heading')}
            subtitle={t('privacy.accessLog.subtitle')}
          />
        }
        ListHeaderComponentStyle={styles.title}
        skeleton={<AccessLogSkeleton />}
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
