import {
  Card,
  Column,
  Divider,
  Row,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { sizes } from '../../../theme';

const LABEL_WIDTHS = ['25%', '35%'];

export function AddressesSkeleton() {
  return (
    <Skeleton>
      {LABEL_WIDTHS.map(width => (
        <Card key={width} gap="lg">
          <Row align="flex-start">
            <SkeletonBlock width={sizes.tile} height={sizes.tile} />
            <Column fill>
              <SkeletonBlock width={width} height={14} />
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="90%" />
            </Column>
          </Row>
          <Divider />
          <Row gap="xl" justify="flex-end">
            <SkeletonBlock width={32} height={14} />
            <SkeletonBlock width={44} height={14} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
