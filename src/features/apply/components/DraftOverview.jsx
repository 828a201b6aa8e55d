import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { joinWithDots } from '../../../utils/format';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { useIsDraftSynced } from '../hooks/useIsDraftSynced';

/** The rows of a Card that identify `draft`, an ApplicationSummary row. */
export function DraftOverview({ draft }) {
  const { t } = useTranslation();
  const isSynced = useIsDraftSynced(draft.id);
  return (
    <>
      <DocumentSummary
        code={draft.typeCode}
        title={getShortTypeName(draft.typeName, draft.typeCode)}
        subtitle={joinWithDots(
          t(`domain.reasonDescriptions.${draft.reason}`),
          draft.childName,
        )}
      />
      <Row wrap gap="xs">
        <Chip
          icon="time-outline"
          label={t('applications.edited', {
            time: formatDateTime(draft.updatedAt),
          })}
        />
        {!isSynced && (
          <Chip
            tone="warning"
            icon="cloud-offline-outline"
            label={t('apply.drafts.notSynced')}
          />
        )}
      </Row>
    </>
  );
}
