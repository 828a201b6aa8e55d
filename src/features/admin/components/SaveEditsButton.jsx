import { isRevisionConflict } from '../utils/isRevisionConflict';
import { EditConflictSheet } from './EditConflictSheet';
import { SaveButton } from './SaveButton';

/** A SaveButton that shows a stale save as a sheet instead of an error. `conflict` is the result of useEditConflict. */
export function SaveEditsButton({ mutation, conflict, onPress }) {
  const hasConflict =
    isRevisionConflict(mutation.error) &&
    conflict.listOverwrittenChanges().length > 0;
  return (
    <>
      <SaveButton
        mutation={mutation}
        error={hasConflict ? null : mutation.error}
        onPress={onPress}
      />
      {hasConflict && (
        <EditConflictSheet conflict={conflict} onClose={mutation.reset} />
      )}
    </>
  );
}
