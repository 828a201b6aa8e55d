/** True for the `error` of a save that another administrator's save preceded. */
export function isRevisionConflict(error) {
  return error?.code === 'revision_conflict';
}
