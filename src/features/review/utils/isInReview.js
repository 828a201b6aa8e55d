/** True when an officer may approve, return or reject the application. */
export function isInReview({ allowedActions }) {
  return allowedActions.includes('approve');
}
