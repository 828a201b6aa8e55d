import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonLabel,
} from '../../../components';
import { ValueCardSkeleton } from './ValueCard';

const CHECK_WIDTHS = ['50%', '62%', '56%'];
const CAPTION_WIDTHS = ['45%', '75%'];

/** The checks, the attachments and the applicant. */
export function ApplicationSkeleton() {
  return (
    <Skeleton>
      <SkeletonLabel />
      <Card>
        {CHECK_WIDTHS.map(width => (
          <Row key={width}>
            <SkeletonBlock width={22} height={22} />
            <SkeletonBlock width={width} />
          </Row>
        ))}
      </Card>
      <SkeletonLabel />
      <Row gap="sm">
        {CAPTION_WIDTHS.map(width => (
          <Column key={width} fill gap="sm">
            <SkeletonBlock height={108} />
            <SkeletonBlock width={width} />
          </Column>
        ))}
      </Row>
      <SkeletonLabel />
      <ValueCardSkeleton rowCount={6} />
    </Skeleton>
  );
}
