import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { spacing } from '../../../theme';

const BAR_HEIGHTS = [48, 32, 148, 128, 116, 104, 72];
const ROW_WIDTHS = ['90%', '60%', '35%'];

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
      </Card>
      <Card gap="xl">
        {ROW_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} />
        ))}
      </Card>
    </Skeleton>
  );
}
