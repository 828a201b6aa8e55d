import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';
import { Text } from './Text';

/** Sets the part of a translated `children` string between asterisks in the italic accent. */
export function Heading({
  variant = 'display',
  accentColor = 'accent',
  children,
  ...props
}) {
  const [before, accent, after] = children.split('*');
  return (
    <Text role="heading" variant={variant} {...props}>
      {before}
      {accent && (
        <Text variant={variant} color={accentColor} style={styles.accent}>
          {accent}
        </Text>
      )}
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({ accent: { fontFamily: fonts.italic } });
