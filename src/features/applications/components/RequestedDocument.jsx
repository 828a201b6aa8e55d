import { useTranslation } from 'react-i18next';
import { localizeText } from '../../../i18n';
import { DocumentSummary } from './DocumentSummary';

/** The DocumentSummary of an Application: its document type and reason. */
export function RequestedDocument({ application, trailing }) {
  const { t } = useTranslation();
  const { documentType, reason } = application;
  return (
    <DocumentSummary
      code={documentType.code}
      title={localizeText(documentType.name)}
      subtitle={t(`domain.reasonDescriptions.${reason}`)}
      trailing={trailing}
    />
  );
}
