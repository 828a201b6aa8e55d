import { Icon } from '../display/Icon';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="sm" align="flex-start">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text fill variant="bodySmall" color="danger">
        {message}
      </Text>
    </Row>
  );
}
