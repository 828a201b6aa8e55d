import { useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../../theme';
import { MAX_TEXT_LENGTH } from '../../utils/validation';
import { Field } from './Field';
import { useInputStyles } from './useInputStyles';

/** `onChange` receives the text. Other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  labelNote,
  hint,
  error,
  value = '',
  onChange,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} labelNote={labelNote} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[
          styles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
    </Field>
  );
}
