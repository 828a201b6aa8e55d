import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '../../../components';
import { localizeText } from '../../../i18n';
import { useDraftSync } from '../hooks/useDraftSync';

export function DeleteDraftSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const draftSync = useDraftSync();

  function deleteDraft() {
    draftSync.deleteDraft(draft.id);
    onClose();
    showToast(t('apply.drafts.deleted'));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('apply.drafts.deleteTitle')}
      message={t('apply.drafts.deleteMessage', {
        name: localizeText(draft.typeName),
      })}
      confirmLabel={t('apply.drafts.deleteAction')}
      cancelLabel={t('apply.drafts.keep')}
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
}
