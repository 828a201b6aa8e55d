import { StyleSheet } from 'react-native';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

/** A centred caption beside a footer button, such as the reason why it is disabled. */
export function FooterHint({ icon, children }) {
  return (
    <Row gap="sm" justify="center">
      {icon && <Icon name={icon} size={14} color="textSecondary" />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
