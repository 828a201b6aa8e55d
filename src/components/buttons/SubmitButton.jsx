import { useIsOnline } from '../../hooks/useIsOnline';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { FooterHint } from '../feedback/FooterHint';
import { OnlineButton } from './OnlineButton';

/** An OnlineButton under the `error` of its request. `blockedHint` disables it and says why. */
export function SubmitButton({ blockedHint, error, ...buttonProps }) {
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
