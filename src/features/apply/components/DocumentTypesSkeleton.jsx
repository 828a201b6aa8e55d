import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { spacing } from '../../../theme';

const TITLE_WIDTHS = ['55%', '50%', '75%', '45%', '50%'];

export function DocumentTypesSkeleton() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width, index) => (
        <Card key={index}>
          <Row align="flex-start">
            <SkeletonBlock width={48} height={36} borderRadius={spacing.sm} />
            <Column fill>
              <SkeletonBlock width={width} height={16} />
              <SkeletonBlock width="90%" />
              <Row gap="xs">
                <SkeletonBlock width={48} height={24} />
                <SkeletonBlock width={120} height={24} />
              </Row>
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
