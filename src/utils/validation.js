import { getFieldErrorMessage } from './errors';

export const MAX_TEXT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 1000;

/** react-hook-form rules for a string that must hold more than whitespace. */
export const requiredRules = {
  validate: value => Boolean(value?.trim()) || getFieldErrorMessage('required'),
};
