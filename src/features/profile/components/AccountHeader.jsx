import { Avatar, Column, Row, Text } from '../../../components';
import { formatIdentifier } from '../../../utils/format';
import { useProfile } from '../hooks/useProfile';

export function AccountHeader({ trailing }) {
  const { fullName, identifier } = useProfile().data;
  return (
    <Row>
      <Avatar isLarge name={fullName} />
      <Column fill gap="none">
        <Text role="heading" variant="title">
          {fullName}
        </Text>
        <Text color="textSecondary" numberOfLines={1}>
          {formatIdentifier(identifier)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
