import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '../../../components';
import { InboxButton } from '../../notifications/components/InboxButton';
import { useDayPeriod } from '../hooks/useDayPeriod';

export function Greeting({ fullName }) {
  const { t } = useTranslation();
  const dayPeriod = useDayPeriod();
  return (
    <Row>
      <Column fill gap="none">
        <Text color="textSecondary">{t(`home.greetings.${dayPeriod}`)}</Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {fullName}
        </Text>
      </Column>
      <InboxButton />
    </Row>
  );
}
