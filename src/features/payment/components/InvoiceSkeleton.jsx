import {
  Card,
  Divider,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRow,
  SkeletonListRow,
} from '../../../components';

export function InvoiceSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" />
      <Card>
        <SkeletonListRow />
        <Divider />
        <SkeletonDetailRow />
        <SkeletonDetailRow />
        <Divider />
        <Row justify="space-between">
          <SkeletonBlock width="15%" />
          <SkeletonBlock width="45%" height={34} />
        </Row>
      </Card>
      <SkeletonBlock height={56} />
    </Skeleton>
  );
}
