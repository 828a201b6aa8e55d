import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  variant = 'bodyStrong',
  color = 'accent',
  disabled,
  style,
  onPress,
  ...props
}) {
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, style]}
      onPress={() => onPress()}
      {...props}
    >
      <Text
        variant={variant}
        color={disabled ? 'textSecondary' : color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
