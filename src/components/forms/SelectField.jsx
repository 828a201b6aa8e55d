import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { PickerSheet } from '../sheets/PickerSheet';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

/** @param {{ options: { value: string, label: string }[] }} props An empty `value` means no choice. */
export function SelectField({
  options,
  value = '',
  placeholder,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const emptyLabel = placeholder ?? t('common.choose');
  const valueText = options.find(option => option.value === value)?.label;
  const items = [{ value: '', label: emptyLabel }, ...options].map(option => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));
  const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;

  return (
    <Field {...fieldProps}>
      <Select
        label={fieldProps.label}
        items={items}
        value={value}
        valueText={valueText}
        onChange={onChange}
      >
        <PickerBox
          valueText={valueText}
          placeholder={emptyLabel}
          icon="chevron-down"
          isInvalid={Boolean(fieldProps.error)}
        />
      </Select>
    </Field>
  );
}

// The native control cannot be styled, so it lies transparent over the box and receives the press.
function DialogSelect({ label, items, value, onChange, children }) {
  return (
    <View>
      {children}
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        style={[StyleSheet.absoluteFill, styles.transparent]}
        onValueChange={newValue => onChange(newValue)}
      >
        {items}
      </Picker>
    </View>
  );
}

function WheelSelect({ label, items, value, valueText, onChange, children }) {
  const { colors } = useTheme();
  const [pendingValue, setPendingValue] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    setPendingValue(value);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      {pendingValue !== null && (
        <PickerSheet
          title={label}
          onConfirm={() => onChange(pendingValue)}
          onClose={() => setPendingValue(null)}
        >
          <Picker
            selectedValue={pendingValue}
            itemStyle={{ color: colors.text }}
            onValueChange={newValue => setPendingValue(newValue)}
          >
            {items}
          </Picker>
        </PickerSheet>
      )}
    </>
  );
}

// TalkBack skips a view whose opacity is exactly 0.
const styles = StyleSheet.create({ transparent: { opacity: 0.001 } });
