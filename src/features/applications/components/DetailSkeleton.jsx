import { Card, Row, Skeleton, SkeletonBlock } from '../../../components';
import { radius } from '../../../theme';

const STEP_WIDTHS = ['45%', '60%', '35%', '50%', '40%'];

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={150} borderRadius={radius.hero} />
      <SkeletonBlock width="25%" />
      <Card gap="lg">
        {STEP_WIDTHS.map(width => (
          <Row key={width}>
            <SkeletonBlock width={24} height={24} />
            <SkeletonBlock width={width} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
