import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonLabel,
} from '../../../components';
import { radius, sizes } from '../../../theme';

const NAME_WIDTHS = ['50%', '65%', '40%', '55%', '45%'];

export function StaffSkeleton() {
  return (
    <Skeleton>
      <SkeletonLabel />
      <Card gap="xl">
        {NAME_WIDTHS.map(width => (
          <Row key={width}>
            <SkeletonBlock
              width={sizes.tile}
              height={sizes.tile}
              borderRadius={radius.pill}
            />
            <Column fill gap="sm">
              <SkeletonBlock width={width} />
              <SkeletonBlock width="70%" />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
