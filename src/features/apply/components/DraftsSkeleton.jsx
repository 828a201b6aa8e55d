import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonButton,
  SkeletonListRow,
} from '../../../components';
import { sizes } from '../../../theme';

export function DraftsSkeleton() {
  return (
    <Skeleton>
      <DraftCardSkeleton />
      <DraftCardSkeleton />
    </Skeleton>
  );
}

function DraftCardSkeleton() {
  return (
    <Card>
      <SkeletonListRow />
      <SkeletonBlock width={148} height={24} />
      <Row gap="sm">
        <Column fill>
          <SkeletonButton />
        </Column>
        <SkeletonButton width={sizes.touchTarget} />
      </Row>
    </Card>
  );
}
