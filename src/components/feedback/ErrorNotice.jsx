import { getErrorMessage } from '../../utils/errors';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

/** Shows and announces a failed request. Renders nothing without an `error`. */
export function ErrorNotice({ title, error }) {
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  return (
    message && (
      <Notice
        role="alert"
        tone="danger"
        icon="alert-circle-outline"
        title={title}
        message={message}
      />
    )
  );
}
