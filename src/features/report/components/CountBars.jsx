import {
  Card,
  Column,
  EmptyListCard,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import { formatFigure } from '../utils/reportFigures';

/** @param {{ rows: { key: string, label: string, count: number }[] }} props Bars are relative to the largest count. */
export function CountBars({ rows, emptyMessage }) {
  if (rows.length === 0)
    return <EmptyListCard icon="checkmark-done" message={emptyMessage} />;
  const maxCount = Math.max(...rows.map(row => row.count));
  return (
    <Card>
      {rows.map(({ key, label, count }) => (
        <Column key={key} accessible gap="xs">
          <Row align="flex-start">
            <Text fill color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{formatFigure(count)}</Text>
          </Row>
          <ProgressBar
            fraction={count / maxCount}
            color="info"
            trackColor="surfaceMuted"
          />
        </Column>
      ))}
    </Card>
  );
}
