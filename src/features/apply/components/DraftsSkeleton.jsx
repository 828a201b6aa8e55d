import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonListRow,
} from '../../../components';
import { radius, sizes } from '../../../theme';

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
          <SkeletonBlock
            height={sizes.touchTarget}
            borderRadius={radius.pill}
          />
        </Column>
        <SkeletonBlock
          width={sizes.touchTarget}
          height={sizes.touchTarget}
          borderRadius={radius.pill}
        />
      </Row>
    </Card>
  );
}
