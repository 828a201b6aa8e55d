import { useTranslation } from 'react-i18next';
import { Notice, useAnnouncement } from '../../../components';
import { getDisplayedState } from '../../applications/utils/stages';

/** Says that the application changed during the review, and names its current state. */
export function ConflictNotice({ application }) {
  const { t } = useTranslation();
  // Only a transition that staff made has an actorName.
  const { actorName } = application.events.at(-1);
  const title = actorName
    ? t('review.conflict.changedBy', { name: actorName })
    : t('review.conflict.changed');
  const message = t('review.conflict.currentState', {
    state: t(`domain.states.${getDisplayedState(application)}`),
  });
  useAnnouncement(`${title} ${message}`);
  return (
    <Notice
      role="alert"
      tone="warning"
      icon="git-compare-outline"
      title={title}
      message={message}
    />
  );
}
