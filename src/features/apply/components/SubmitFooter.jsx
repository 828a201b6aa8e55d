import { ErrorNotice, FooterHint, OnlineButton } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** `blockedHint` disables the button and says why. Other props go to the OnlineButton. */
export function SubmitFooter({ blockedHint, error, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <>
      <ErrorNotice error={error} />
      {blockedHint && isOnline ? (
        <FooterHint icon="information-circle-outline">{blockedHint}</FooterHint>
      ) : null}
      <OnlineButton disabled={Boolean(blockedHint)} {...buttonProps} />
    </>
  );
}
