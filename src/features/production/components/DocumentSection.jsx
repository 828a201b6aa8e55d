import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Chevron, Column, Row, SectionLabel } from '../../../components';
import { localizeText } from '../../../i18n';
import { DocumentSummary } from '../../applications/components/DocumentSummary';

/** The document to deliver. A press opens its application. */
export function DocumentSection({ application: { id, documentType } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('production.document')}</SectionLabel>
      <Card
        onPress={() => navigation.navigate('Review', { applicationId: id })}
      >
        <Row>
          <Column fill>
            <DocumentSummary
              code={documentType.code}
              title={localizeText(documentType.name)}
              subtitle={t('applications.viewApplication')}
            />
          </Column>
          <Chevron />
        </Row>
      </Card>
    </>
  );
}
