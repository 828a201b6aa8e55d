import { isFinished } from '../../applications/utils/stages';

const RECENT_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** A finished application stays on Home for a week, so that a rejection is not overlooked. */
export function isRecentlyFinished(application) {
  const ageMs = Date.now() - Date.parse(application.updatedAt);
  return isFinished(application) && ageMs < RECENT_PERIOD_MS;
}
