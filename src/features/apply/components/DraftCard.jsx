import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Chip, IconButton, Row } from '../../../components';
import { localizeText } from '../../../i18n';
import { formatDateTime } from '../../../utils/dates';
import { joinWithDots } from '../../../utils/format';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { useIsDraftSynced } from '../hooks/useIsDraftSynced';
import { useStartApplication } from '../hooks/useStartApplication';

/** `draft` is an ApplicationSummary row. */
export function DraftCard({ draft, onDelete }) {
  const { t } = useTranslation();
  const { resumeDraft } = useStartApplication();
  const isSynced = useIsDraftSynced(draft.id);
  const name = localizeText(draft.typeName);

  return (
    <Card>
      <DocumentSummary
        code={draft.typeCode}
        title={name}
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
      <Row gap="sm">
        <Button
          isCompact
          variant="secondary"
          label={t('apply.existingDraft.open')}
          aria-label={t('apply.drafts.continueLabel', { name })}
          trailingIcon="arrow-forward"
          style={styles.continueButton}
          onPress={() => resumeDraft(draft.id)}
        />
        <IconButton
          icon="trash-outline"
          label={t('apply.drafts.deleteLabel', { name })}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ continueButton: { flex: 1 } });
