import { i18n } from '../../../i18n';
import { REASONS } from '../../catalog/utils/selectByReason';

/** An empty list means every reason, so selecting the last remaining reason empties it. */
export function toggleReason(reasons, toggledReason) {
  const selectedReasons = REASONS.filter(reason =>
    reason === toggledReason
      ? !reasons.includes(reason)
      : reasons.includes(reason),
  );
  return selectedReasons.length === REASONS.length ? [] : selectedReasons;
}

export function describeReasons(reasons) {
  if (reasons.length === 0) return i18n.t('admin.reasons.all');
  const names = reasons.map(reason => i18n.t(`domain.reasons.${reason}`));
  return i18n.t('admin.reasons.only', { reasons: names.join(', ') });
}
