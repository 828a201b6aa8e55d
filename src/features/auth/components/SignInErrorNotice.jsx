import { ErrorNotice, Notice } from '../../../components';
import { getErrorMessage } from '../../../utils/errors';

export function SignInErrorNotice({ error, waitSeconds }) {
  if (waitSeconds === 0) return <ErrorNotice error={error} />;
  // ErrorNotice would announce every tick of the countdown.
  const message = getErrorMessage({
    code: error.code,
    retryAfterSeconds: waitSeconds,
  });
  return (
    <Notice role="alert" tone="warning" icon="time-outline" message={message} />
  );
}
