import { listInvalidFields } from './fieldRules';

/** The wizard's route names, in order. */
export const WIZARD_STEPS = ['Reason', 'Form', 'Attachments', 'Summary'];

/** Params that open the Wizard route at `step`, with the earlier steps behind it. */
export function buildWizardParams(applicationId, step) {
  const steps = WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step) + 1);
  return { applicationId, state: { routes: steps.map(name => ({ name })) } };
}

/** `draft` is undefined while it has not been loaded. */
export function getResumeStep(draft) {
  const isFormComplete = draft && listInvalidFields(draft).length === 0;
  return isFormComplete ? 'Attachments' : 'Form';
}

/** A new draft gets its first `updatedAt` when the resident leaves the Reason step. */
export function isDraftSaved(draft) {
  return draft.updatedAt !== undefined;
}
