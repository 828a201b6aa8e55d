import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonLabel,
} from '../../../components';
import { spacing } from '../../../theme';

const BAR_HEIGHTS = [48, 32, 148, 128, 116, 104, 72];
const ROW_WIDTHS = ['100%', '65%', '45%', '55%'];

export function ReportSkeleton() {
  return (
    <Skeleton>
      <Row gap="sm">
        {[0, 1, 2].map(index => (
          <Column key={index} fill>
            <Card gap="sm">
              <SkeletonBlock width="55%" height={18} />
              <SkeletonBlock />
            </Card>
          </Column>
        ))}
      </Row>
      <SkeletonLabel />
      <Card gap="xl">
        <SkeletonBlock width="60%" />
        <Row align="flex-end" justify="space-between" gap="none">
          {BAR_HEIGHTS.map(height => (
            <SkeletonBlock
              key={height}
              width="10%"
              height={height}
              borderRadius={spacing.xs}
            />
          ))}
        </Row>
        <SkeletonBlock height={32} />
      </Card>
      <SkeletonLabel />
      <Card gap="lg">
        {ROW_WIDTHS.map(width => (
          <Column key={width} gap="sm">
            <SkeletonBlock width="30%" />
            <SkeletonBlock width={width} height={5} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}
