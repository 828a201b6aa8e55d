import {
  Card,
  Divider,
  Skeleton,
  SkeletonButton,
  SkeletonDetailRow,
} from '../../../components';
import { DocumentSummarySkeleton } from '../../applications/components/DocumentSummary';

export function RefundsSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map(index => (
        <Card key={index}>
          <DocumentSummarySkeleton />
          <Divider />
          <SkeletonDetailRow />
          <SkeletonDetailRow />
          <SkeletonDetailRow />
          <SkeletonButton />
        </Card>
      ))}
    </Skeleton>
  );
}
