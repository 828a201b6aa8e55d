import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonLabel,
} from '../../../components';
import { sizes } from '../../../theme';

const TITLE_WIDTHS = ['45%', '60%', '35%', '50%'];

export function InboxSkeleton() {
  return (
    <Skeleton>
      <SkeletonLabel />
      {TITLE_WIDTHS.map(width => (
        <Card key={width}>
          <Row align="flex-start">
            <SkeletonBlock width={sizes.tile} height={sizes.tile} />
            <Column fill>
              <SkeletonBlock width={width} height={16} />
              <SkeletonBlock width="90%" height={14} />
              <SkeletonBlock width="55%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
