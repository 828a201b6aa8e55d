import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, OnlineButton, Sheet } from '../../../components';
import { ConflictNotice } from './ConflictNotice';

/** The sheet of a `decision` from useDecision. `confirmButton` holds Button props. A conflict withdraws that button. */
export function DecisionSheet({
  application,
  decision,
  hasConflict,
  title,
  confirmButton,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { mutation, submitDecision } = decision;

  function closeSheet() {
    // The sheet shows the request's failure, so it stays open until the request settles.
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  const footer = hasConflict ? (
    <>
      <ConflictNotice application={application} />
      <Button label={t('review.conflict.view')} onPress={closeSheet} />
    </>
  ) : (
    <>
      <ErrorNotice error={mutation.error} />
      <OnlineButton
        {...confirmButton}
        isBusy={mutation.isPending}
        onPress={submitDecision}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={closeSheet}>
      {children}
    </Sheet>
  );
}
