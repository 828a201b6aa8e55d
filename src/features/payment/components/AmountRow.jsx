import { Row, Text } from '../../../components';

export function AmountRow({ label, text }) {
  return (
    <Row wrap rowGap="none" justify="space-between">
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="display" color="accent">
        {text}
      </Text>
    </Row>
  );
}
