import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  DetailRow,
  Row,
  Sheet,
  showToast,
  Text,
} from '../../../components';

/** Shows what another administrator saved first. `conflict` is the result of useEditConflict. */
export function EditConflictSheet({ conflict, onClose }) {
  const { t } = useTranslation();

  function mergeEdits() {
    conflict.mergeEdits();
    onClose();
    showToast(t('admin.conflict.merged'));
  }

  function discardEdits() {
    conflict.discardEdits();
    onClose();
  }

  const footer = (
    <>
      <Button
        variant="danger"
        label={t('admin.conflict.discard')}
        onPress={discardEdits}
      />
      <Button
        icon="git-merge-outline"
        label={t('admin.conflict.merge')}
        onPress={mergeEdits}
      />
    </>
  );
  return (
    <Sheet title={t('admin.conflict.title')} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{t('admin.conflict.message')}</Text>
      {conflict.listOverwrittenChanges().map(change => (
        <ChangeCard key={change.labelKey} {...change} />
      ))}
    </Sheet>
  );
}

/** `editedText` is null when only the other administrator changed the value. */
function ChangeCard({ labelKey, savedText, editedText }) {
  const { t } = useTranslation();
  const isEdited = editedText !== null;
  const emptyText = t('admin.conflict.empty');
  return (
    <Card gap="sm">
      <Row wrap justify="space-between" rowGap="xs">
        <Text variant="bodyStrong">{t(labelKey)}</Text>
        {isEdited ? (
          <Chip tone="warning" label={t('admin.conflict.replaced')} />
        ) : (
          <Chip tone="success" label={t('admin.conflict.kept')} />
        )}
      </Row>
      <DetailRow
        label={t('admin.conflict.theirs')}
        value={savedText || emptyText}
      />
      {isEdited && (
        <DetailRow
          label={t('admin.conflict.yours')}
          value={editedText || emptyText}
        />
      )}
    </Card>
  );
}
