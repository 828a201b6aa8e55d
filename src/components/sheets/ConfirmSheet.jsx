import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { OnlineButton } from '../buttons/OnlineButton';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

/** Asks before an action. Pass the `mutation` of a server action for its busy, error and offline states. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const ConfirmButton = mutation ? OnlineButton : Button;

  function closeSheet() {
    // The sheet shows the request's failure, so it stays open until the request settles.
    if (mutation?.isPending) return;
    if (mutation?.isError) mutation.reset();
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={mutation?.error} />
      <ConfirmButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button
        variant={isDestructive ? 'primary' : 'secondary'}
        label={cancelLabel ?? t('common.cancel')}
        disabled={mutation?.isPending}
        onPress={closeSheet}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={closeSheet}>
      {message ? (
        <Text variant="bodyLarge" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}
