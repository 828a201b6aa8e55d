import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row, Text } from '../../../components';
import { useInputStyles } from '../../../components/forms/useInputStyles';
import { spacing } from '../../../theme';
import { extractDigits } from '../../../utils/format';

export const CODE_LENGTH = 6;

/** One transparent input lies over the six boxes, so that paste and SMS autofill work. */
export function CodeInput({ value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <View style={styles.container}>
      <Row aria-hidden gap="sm" align="stretch">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.box,
              isInvalid && inputStyles.invalid,
              index === value.length && inputStyles.focused,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.code.label')}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={text =>
          onChange(extractDigits(text).slice(0, CODE_LENGTH))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
