import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../../components';

/** Asks first, because the queue holds the only copy of a camera photo. */
export function CancelUploadButton({ label, onCancel }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="close"
        label={t('attachments.cancel.action', { label })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('attachments.cancel.title')}
          message={t('attachments.cancel.message', { label })}
          confirmLabel={t('attachments.remove.confirm')}
          cancelLabel={t('attachments.keepFile')}
          onConfirm={onCancel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
