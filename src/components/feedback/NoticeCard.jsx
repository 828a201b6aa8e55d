import { Card } from '../layout/Card';
import { Text } from '../text/Text';

/** @param {{ tone: 'warning' | 'danger' }} props A tinted card for a message too long for a Notice. */
export function NoticeCard({ tone, title, children }) {
  return (
    <Card variant={tone} gap="sm">
      <Text role="heading" variant="overline" color={tone}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
