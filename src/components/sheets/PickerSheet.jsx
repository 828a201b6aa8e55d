import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Sheet } from './Sheet';

/** Holds an iOS wheel picker, which has no dialog of its own. */
export function PickerSheet({ title, onConfirm, onClose, children }) {
  const { t } = useTranslation();

  function confirmSelection() {
    onConfirm();
    onClose();
  }

  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={confirmSelection} />}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
