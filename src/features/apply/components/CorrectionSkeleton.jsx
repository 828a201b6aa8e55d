import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonButton,
  SkeletonListRow,
} from '../../../components';

const SOURCE_BUTTON_COUNT = 3;

/** The shape of a title, the officer's note and one attachment slot. */
export function CorrectionSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={28} />
      <SkeletonBlock width="85%" />
      <Card>
        <SkeletonBlock width="60%" />
        <SkeletonBlock height={16} />
        <SkeletonBlock width="70%" height={16} />
      </Card>
      <Card>
        <SkeletonListRow />
        <Row gap="sm">
          {Array.from({ length: SOURCE_BUTTON_COUNT }, (_, index) => (
            <Column key={index} fill>
              <SkeletonButton />
            </Column>
          ))}
        </Row>
      </Card>
    </Skeleton>
  );
}
