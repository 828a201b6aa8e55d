import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api/queryOptions';
import {
  QueryContent,
  Screen,
  SkeletonCards,
  SkeletonLabel,
} from '../../../components';
import { NoApplications } from '../../applications/components/NoApplications';
import { useApplications } from '../../applications/hooks/useApplications';
import { isFinished, isOpen } from '../../applications/utils/stages';
import { useDrafts } from '../../apply/hooks/useDrafts';
import { useProfile } from '../../profile/hooks/useProfile';
import { ActionBanner } from '../components/ActionBanner';
import { ApplicationSection } from '../components/ApplicationSection';
import { Greeting } from '../components/Greeting';
import { IdentityHero } from '../components/IdentityHero';
import { Shortcuts } from '../components/Shortcuts';
import { isRecentlyFinished } from '../utils/isRecentlyFinished';

// The Applications tab lists the rest.
const MAX_SECONDARY_ROW_COUNT = 2;

export function HomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const profile = useProfile().data;
  const query = useApplications();
  const drafts = useDrafts();
  const rows = getPagedItems(query);
  const openRows = rows.filter(isOpen);
  const recentRows = rows.filter(isRecentlyFinished);
  const isEmpty = openRows.length + drafts.length + recentRows.length === 0;

  return (
    <Screen
      header={<Greeting fullName={profile.fullName} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ActionBanner applications={openRows} />
      <IdentityHero profile={profile} />
      <QueryContent query={query} skeleton={<HomeSkeleton />}>
        {() => isEmpty && <EmptyHome hasHistory={rows.some(isFinished)} />}
      </QueryContent>
      <ApplicationSection title={t('home.active')} applications={openRows} />
      <ApplicationSection
        title={t('home.drafts')}
        applications={drafts.slice(0, MAX_SECONDARY_ROW_COUNT)}
      />
      <ApplicationSection
        title={t('home.recentlyFinished')}
        applications={recentRows.slice(0, MAX_SECONDARY_ROW_COUNT)}
      />
      <Shortcuts />
    </Screen>
  );
}

function HomeSkeleton() {
  return (
    <SkeletonCards count={2}>
      <SkeletonLabel />
    </SkeletonCards>
  );
}

function EmptyHome({ hasHistory }) {
  const { t } = useTranslation();
  if (!hasHistory) return <NoApplications />;
  return (
    <NoApplications
      title={t('home.nothingActive.title')}
      message={t('home.nothingActive.message')}
    />
  );
}
