import {
  Card,
  Divider,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRow,
  SkeletonLabel,
  SkeletonListRow,
} from '../../../components';
import { radius } from '../../../theme';

const STEP_WIDTHS = ['45%', '60%', '35%', '50%', '40%'];

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={160} borderRadius={radius.hero} />
      <SkeletonLabel />
      <Card gap="lg">
        {STEP_WIDTHS.map(width => (
          <Row key={width}>
            <SkeletonBlock width={24} height={24} />
            <SkeletonBlock width={width} />
          </Row>
        ))}
      </Card>
      <SkeletonLabel />
      <Card>
        <SkeletonListRow />
        <Divider />
        <SkeletonDetailRow />
        <SkeletonDetailRow />
      </Card>
    </Skeleton>
  );
}
