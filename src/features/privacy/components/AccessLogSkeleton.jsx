import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonLabel,
} from '../../../components';
import { radius, sizes } from '../../../theme';

const NAME_WIDTHS = ['45%', '55%', '40%', '50%'];

export function AccessLogSkeleton() {
  return (
    <Skeleton>
      <SkeletonLabel />
      {NAME_WIDTHS.map(width => (
        <Card key={width}>
          <Row align="flex-start">
            <SkeletonBlock
              width={sizes.tile}
              height={sizes.tile}
              borderRadius={radius.pill}
            />
            <Column fill gap="sm">
              <Row justify="space-between">
                <SkeletonBlock width={width} height={14} />
                <SkeletonBlock width={32} />
              </Row>
              <SkeletonBlock width="75%" height={14} />
              <SkeletonBlock width="60%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
