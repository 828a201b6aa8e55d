import { Card, Row, Skeleton, SkeletonBlock } from '../../../components';
import { DocumentSummarySkeleton } from '../../applications/components/DocumentSummary';

const CHIP_WIDTHS = [124, 168, 104, 140];

export function QueueSkeleton() {
  return (
    <Skeleton>
      {CHIP_WIDTHS.map(width => (
        <Card key={width}>
          <DocumentSummarySkeleton />
          <Row gap="sm">
            <SkeletonBlock width={width} height={24} />
            <SkeletonBlock width={72} height={24} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
