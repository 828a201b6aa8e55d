import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  PagedList,
  ScreenFrame,
  ScreenTitle,
  SectionLabel,
} from '../../../components';
import { getRowType } from '../../../utils/sectionRows';
import { ApplicationCard } from '../components/ApplicationCard';
import { ApplicationsSkeleton } from '../components/ApplicationsSkeleton';
import { NoApplications } from '../components/NoApplications';
import { StateFilter } from '../components/StateFilter';
import { useFilteredApplications } from '../hooks/useFilteredApplications';
import { useOpenApplication } from '../hooks/useOpenApplication';

export function ApplicationsScreen() {
  const { t } = useTranslation();
  const [selectedState, setSelectedState] = useState(null);
  const { query, rows, filters, totalCount } =
    useFilteredApplications(selectedState);

  const header = (
    <Column gap="sm">
      <ScreenTitle
        title={t('applications.list.title')}
        subtitle={
          totalCount > 0 && t('applications.list.total', { count: totalCount })
        }
      />
      {filters.length > 0 && (
        <StateFilter
          filters={filters}
          selectedState={selectedState}
          onChange={setSelectedState}
        />
      )}
    </Column>
  );
  const noMatchState = (
    <EmptyState
      title={t('applications.list.noMatchTitle')}
      message={t('applications.list.noMatchMessage')}
      action={{
        label: t('applications.list.showAll'),
        onPress: () => setSelectedState(null),
      }}
    />
  );

  return (
    <ScreenFrame header={header}>
      <PagedList
        // A new filter starts at the top of its list.
        key={selectedState}
        query={query}
        items={rows}
        getItemType={getRowType}
        renderItem={({ item }) => <ApplicationsRow row={item} />}
        skeleton={
          <ApplicationsSkeleton isFilterLoading={filters.length === 0} />
        }
        emptyState={selectedState ? noMatchState : <NoApplications />}
      />
    </ScreenFrame>
  );
}

function ApplicationsRow({ row }) {
  const { t } = useTranslation();
  const openApplication = useOpenApplication();
  return row.section ? (
    <SectionLabel>
      {t(`applications.list.sections.${row.section}`)}
    </SectionLabel>
  ) : (
    <ApplicationCard application={row} onPress={() => openApplication(row)} />
  );
}
