import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FadeIn,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenTitle,
} from '../../../components';
import { DeleteDraftSheet } from '../components/DeleteDraftSheet';
import { DraftCard } from '../components/DraftCard';
import { DraftsSkeleton } from '../components/DraftsSkeleton';
import { useDrafts } from '../hooks/useDrafts';
import { useUnfinishedApplications } from '../hooks/useUnfinishedApplications';

export function DraftsScreen({ navigation }) {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const query = useUnfinishedApplications();
  const [draftToDelete, setDraftToDelete] = useState(null);

  const renderEmptyState = () => (
    <EmptyState
      title={t('apply.drafts.emptyTitle')}
      message={t('apply.drafts.emptyMessage')}
      action={{
        icon: 'add',
        label: t('apply.wizard.chooseDocument'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Apply' }),
      }}
    />
  );

  return (
    <Screen header={<ScreenHeader />} onRefresh={query.refetch}>
      <ScreenTitle
        title={t('apply.drafts.title')}
        subtitle={t('apply.drafts.subtitle')}
      />
      {drafts.map(draft => (
        <FadeIn key={draft.id}>
          <DraftCard draft={draft} onDelete={() => setDraftToDelete(draft)} />
        </FadeIn>
      ))}
      {drafts.length === 0 && (
        <QueryContent query={query} skeleton={<DraftsSkeleton />}>
          {renderEmptyState}
        </QueryContent>
      )}
      {draftToDelete && (
        <DeleteDraftSheet
          draft={draftToDelete}
          onClose={() => setDraftToDelete(null)}
        />
      )}
    </Screen>
  );
}
