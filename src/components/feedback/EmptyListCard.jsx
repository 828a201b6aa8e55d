import { IconTile } from '../display/IconTile';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

/** The empty state of one section, where an EmptyState would dominate the screen. */
export function EmptyListCard({ icon, message }) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone="neutral" />
        <Text fill color="textSecondary">
          {message}
        </Text>
      </Row>
    </Card>
  );
}
