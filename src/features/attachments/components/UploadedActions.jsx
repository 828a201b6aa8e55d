import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  ConfirmSheet,
  Divider,
  Row,
  TextButton,
} from '../../../components';
import { spacing } from '../../../theme';
import { useApplication } from '../../applications/hooks/useApplication';
import { useRemoveAttachment } from '../hooks/useRemoveAttachment';

/** Replace, which reveals `sourceButtons`, and Remove, which the server allows only in a draft. */
export function UploadedActions({ attachment, label, sourceButtons }) {
  const { t } = useTranslation();
  const [isReplacing, setIsReplacing] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useRemoveAttachment(attachment);
  const { data: application } = useApplication(attachment.applicationId, {
    enabled: false,
  });
  const replaceLabel = t(
    isReplacing ? 'attachments.keepFile' : 'attachments.replace',
  );

  return (
    <Column gap="none" style={!isReplacing && styles.collapsed}>
      <Divider />
      <Row wrap justify="space-between" rowGap="none">
        <TextButton
          label={replaceLabel}
          aria-label={`${replaceLabel}: ${label}`}
          aria-expanded={isReplacing}
          style={styles.replaceButton}
          onPress={() => setIsReplacing(!isReplacing)}
        />
        {application?.state === 'Draft' && (
          <TextButton
            color="textSecondary"
            label={t('attachments.remove.action')}
            aria-label={`${t('attachments.remove.action')}: ${label}`}
            style={styles.removeButton}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </Row>
      {isReplacing && sourceButtons}
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t('attachments.remove.title')}
          message={t('attachments.remove.message', { label })}
          confirmLabel={t('attachments.remove.confirm')}
          cancelLabel={t('attachments.keepFile')}
          mutation={removal}
          onConfirm={removal.mutate}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets take the place of the card's bottom padding.
  collapsed: { marginBottom: -spacing.lg },
  replaceButton: { alignItems: 'flex-start' },
  removeButton: { alignItems: 'flex-end' },
});
