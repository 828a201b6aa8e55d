import { View } from 'react-native';

export function DatePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
  children,
}) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={maximumDate}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
        onClick={event => event.target.showPicker()}
        onChange={event => onChange(event.target.value)}
      />
    </View>
  );
}
