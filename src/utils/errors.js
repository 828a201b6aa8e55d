import { i18n } from '../i18n';
import { formatCountdown } from './format';

/** Translates an ApiError. Any other error gets the generic message. */
export function getErrorMessage(error) {
  return i18n.t([`errors.codes.${error.code}`, 'errors.codes.internal_error'], {
    replace: {
      ...error.params,
      waitTime: formatCountdown(error.retryAfterSeconds ?? 0),
    },
  });
}

/** A translation keyed `<fieldErrorCode>_<fieldName>` takes precedence over the code's generic one. */
export function getFieldErrorMessage(fieldErrorCode, fieldName) {
  return i18n.t([`errors.fields.${fieldErrorCode}`, 'errors.fields.invalid'], {
    context: fieldName,
  });
}

/**
 * Shows the field errors of a 422 response beside the inputs of a react-hook-form `form`.
 * `messagesByCode` replaces the generic message of a field error code.
 */
export function applyFieldErrors(form, error, messagesByCode = {}) {
  // No validation clears an error on a name outside the form, so it would block every later submit.
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  fieldErrors.forEach(([name, code], index) => {
    form.setError(
      name,
      { message: messagesByCode[code] ?? getFieldErrorMessage(code, name) },
      { shouldFocus: index === 0 },
    );
  });
}
