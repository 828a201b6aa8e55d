import {
  Card,
  Divider,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRow,
} from '../../../components';
import { radius, sizes } from '../../../theme';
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
          <SkeletonBlock
            height={sizes.touchTarget}
            borderRadius={radius.pill}
          />
        </Card>
      ))}
    </Skeleton>
  );
}
