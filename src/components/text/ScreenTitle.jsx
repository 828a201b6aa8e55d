import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Heading } from './Heading';
import { Text } from './Text';

export function ScreenTitle({ title, subtitle, trailing }) {
  return (
    <Row>
      <Column fill gap="xs">
        <Heading>{title}</Heading>
        {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
      </Column>
      {trailing}
    </Row>
  );
}
