import { Icon, Row, Text } from '../../../components';

export function IconListItem({ icon, iconColor, children }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={18} color={iconColor} />
      <Text fill>{children}</Text>
    </Row>
  );
}
