import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { useInputStyles } from './useInputStyles';

/** The visible part of a date or select field. The control around it carries the label and value. */
export function PickerBox({ valueText, placeholder, icon, isInvalid }) {
  const styles = useInputStyles();
  return (
    <Row aria-hidden style={[styles.box, isInvalid && styles.invalid]}>
      <Text
        fill
        variant="bodyLarge"
        color={valueText ? 'text' : 'textSecondary'}
      >
        {valueText || placeholder}
      </Text>
      <Icon name={icon} color="textSecondary" />
    </Row>
  );
}
