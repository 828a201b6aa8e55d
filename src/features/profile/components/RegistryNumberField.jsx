import { useState } from 'react';
import { TextField } from '../../../components';
import { extractDigits, formatInGroups } from '../../../utils/format';
import {
  findRegistryNumberError,
  REGISTRY_NUMBER_LENGTH,
} from '../utils/profileRules';

/**
 * A NIK or a family card number, shown in groups of four. `value` holds digits only.
 * An excess digit is kept and reported at once, because dropping it would leave a wrong number that looks complete.
 */
export function RegistryNumberField({
  value,
  error,
  onChange,
  onBlur,
  ...props
}) {
  const [ungroupedText, setUngroupedText] = useState(null);
  const text = ungroupedText ?? formatInGroups(value);
  const isTooLong = value.length > REGISTRY_NUMBER_LENGTH;

  // Regrouping moves the caret, so after an edit in the middle it waits for blur.
  function handleChange(newText) {
    const isEditAtEnd = newText.startsWith(text) || text.startsWith(newText);
    setUngroupedText(isEditAtEnd ? null : newText);
    onChange(extractDigits(newText));
  }

  function handleBlur() {
    setUngroupedText(null);
    onBlur();
  }

  return (
    <TextField
      inputMode="numeric"
      autoComplete="off"
      labelNote={`${value.length} / ${REGISTRY_NUMBER_LENGTH}`}
      value={text}
      error={isTooLong ? findRegistryNumberError(value) : error}
      onChange={handleChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
