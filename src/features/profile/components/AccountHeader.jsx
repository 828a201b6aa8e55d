import { useWindowDimensions } from 'react-native';
import { Avatar, Column, Row, Text } from '../../../components';
import { formatIdentifier } from '../../../utils/format';

const MIN_SINGLE_ROW_WIDTH = 290;
const TRAILING_WIDTH = 70;
const MAX_LARGE_NAME_LENGTH = 16;

/**
 * The name of `account` above `subtitle`, which defaults to its identifier.
 * On a narrow screen or with large text, the name moves under the avatar so that no word breaks.
 */
export function AccountHeader({ account, subtitle, trailing }) {
  const { fullName, identifier } = account;
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = MIN_SINGLE_ROW_WIDTH + (trailing ? TRAILING_WIDTH : 0);
  const isSingleRow = width / fontScale >= requiredWidth;

  const accountName = (
    <Column fill={isSingleRow} gap="xs">
      <Text
        role="heading"
        variant={fullName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
      >
        {fullName}
      </Text>
      {subtitle ?? (
        <Text color="textSecondary" numberOfLines={1}>
          {formatIdentifier(identifier)}
        </Text>
      )}
    </Column>
  );
  return (
    <Column>
      <Row justify="space-between">
        <Avatar isLarge name={fullName} />
        {isSingleRow && accountName}
        {trailing}
      </Row>
      {!isSingleRow && accountName}
    </Column>
  );
}
