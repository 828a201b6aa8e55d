import { Card, Text } from '../../../components';

export function WarningCard({ title, children }) {
  return (
    <Card variant="warning" gap="sm">
      <Text role="heading" variant="overline" color="warning">
        {title}
      </Text>
      {children}
    </Card>
  );
}
