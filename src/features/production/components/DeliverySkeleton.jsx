import { Card, Skeleton, SkeletonLabel } from '../../../components';
import { DocumentSummarySkeleton } from '../../applications/components/DocumentSummary';
import { ValueCardSkeleton } from '../../review/components/ValueCard';

/** The recipient, the shipment and the document. */
export function DeliverySkeleton() {
  return (
    <Skeleton>
      <SkeletonLabel />
      <ValueCardSkeleton rowCount={3} />
      <SkeletonLabel />
      <ValueCardSkeleton rowCount={2} />
      <SkeletonLabel />
      <Card>
        <DocumentSummarySkeleton />
      </Card>
    </Skeleton>
  );
}
