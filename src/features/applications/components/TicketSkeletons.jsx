import {
  Card,
  Column,
  Divider,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRow,
  SkeletonListRow,
} from '../../../components';
import { radius, sizes } from '../../../theme';
import { TicketDivider } from './TicketDivider';

export function PickupSkeleton() {
  return (
    <Skeleton>
      <Card gap="lg">
        <Column align="center">
          <SkeletonBlock width="70%" height={26} />
          <SkeletonBlock width="85%" height={14} />
          <SkeletonBlock width={210} height={210} borderRadius={radius.card} />
          <SkeletonBlock width={210} height={30} />
        </Column>
        <TicketDivider />
        <SkeletonListRow />
        <SkeletonListRow />
      </Card>
    </Skeleton>
  );
}

export function ReceiptSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Column align="center">
          <SkeletonBlock width={sizes.tile} height={sizes.tile} />
          <SkeletonBlock width="80%" />
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock width="30%" height={24} />
        </Column>
        <TicketDivider />
        <SkeletonListRow />
        <Divider />
        <SkeletonDetailRow />
        <SkeletonDetailRow />
        <SkeletonDetailRow />
        <Divider />
        <SkeletonDetailRow />
        <SkeletonListRow />
      </Card>
    </Skeleton>
  );
}
