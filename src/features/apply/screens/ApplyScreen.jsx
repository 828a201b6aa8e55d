import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FadeIn,
  QueryContent,
  Screen,
  ScreenTitle,
} from '../../../components';
import { useDocumentTypes } from '../../catalog/hooks/useDocumentTypes';
import { DocumentTypeCard } from '../components/DocumentTypeCard';
import { DocumentTypesSkeleton } from '../components/DocumentTypesSkeleton';
import { useFindExistingApplication } from '../hooks/useFindExistingApplication';
import { useStartApplication } from '../hooks/useStartApplication';

export function ApplyScreen() {
  const { t } = useTranslation();
  const typesQuery = useDocumentTypes();
  const findExistingApplication = useFindExistingApplication();
  const { startApplication } = useStartApplication();

  function renderTypes(documentTypes) {
    if (documentTypes.length === 0) {
      return (
        <EmptyState
          title={t('apply.types.emptyTitle')}
          message={t('apply.types.emptyMessage')}
          action={{
            icon: 'refresh',
            label: t('apply.types.checkAgain'),
            isBusy: typesQuery.isFetching,
            onPress: typesQuery.refetch,
          }}
        />
      );
    }
    return documentTypes.map(documentType => (
      <FadeIn key={documentType.id}>
        <DocumentTypeCard
          documentType={documentType}
          existingState={findExistingApplication(documentType.id)?.state}
          onPress={() => startApplication({ typeId: documentType.id })}
        />
      </FadeIn>
    ));
  }

  return (
    <Screen onRefresh={typesQuery.refetch}>
      <ScreenTitle
        title={t('apply.types.title')}
        subtitle={t('apply.types.subtitle')}
      />
      <QueryContent query={typesQuery} skeleton={<DocumentTypesSkeleton />}>
        {renderTypes}
      </QueryContent>
    </Screen>
  );
}
