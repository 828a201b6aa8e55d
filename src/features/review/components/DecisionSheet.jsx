import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Sheet, SubmitButton } from '../../../components';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { ConflictNotice } from './ConflictNotice';

// The confirm button appears where the button that opens the sheet was, so a double tap would reach it.
const DOUBLE_TAP_TIMEOUT_MS = 400;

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
  const canConfirm = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);

  function closeSheet() {
    // The sheet shows the request's failure, so it stays open until the request settles.
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  const footer = hasConflict ? (
    <>
      <ConflictNotice application={application} />
      <Button label={t('applications.viewApplication')} onPress={closeSheet} />
    </>
  ) : (
    <Column gap="sm" style={!canConfirm && styles.inert}>
      <SubmitButton
        error={mutation.error}
        {...confirmButton}
        isBusy={mutation.isPending}
        onPress={submitDecision}
      />
    </Column>
  );
  return (
    <Sheet title={title} footer={footer} onClose={closeSheet}>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
