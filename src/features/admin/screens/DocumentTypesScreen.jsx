import { useTranslation } from 'react-i18next';
import {
  Button,
  QueryContent,
  Screen,
  ScreenHeader,
  SkeletonLabel,
} from '../../../components';
import { DocumentTypeCard } from '../../apply/components/DocumentTypeCard';
import { DocumentTypesSkeleton } from '../../apply/components/DocumentTypesSkeleton';
import { useDocumentTypes } from '../../catalog/hooks/useDocumentTypes';
import { ActivationGroups } from '../components/ActivationGroups';

// The server installs a default catalogue and never deletes a type, so there is no empty state.
export function DocumentTypesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDocumentTypes();
  const openEditor = typeId => navigation.navigate('DocumentType', { typeId });

  const renderCard = documentType => (
    <DocumentTypeCard
      key={documentType.id}
      documentType={documentType}
      onPress={() => openEditor(documentType.id)}
    />
  );

  const footer = query.data && (
    <Button
      icon="add"
      label={t('admin.types.new')}
      onPress={() => openEditor()}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('admin.types.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonLabel />
            <DocumentTypesSkeleton />
          </>
        }
      >
        {documentTypes => (
          <ActivationGroups
            items={documentTypes}
            renderGroup={group => group.map(renderCard)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
