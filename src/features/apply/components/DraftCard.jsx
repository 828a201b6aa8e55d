import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row } from '../../../components';
import { localizeText } from '../../../i18n';
import { useStartApplication } from '../hooks/useStartApplication';
import { DraftOverview } from './DraftOverview';

/** `draft` is an ApplicationSummary row. */
export function DraftCard({ draft, onDelete }) {
  const { t } = useTranslation();
  const { resumeDraft } = useStartApplication();
  const name = localizeText(draft.typeName);

  return (
    <Card>
      <DraftOverview draft={draft} />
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
