import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonButton,
  SkeletonLabel,
  SkeletonListRow,
} from '../../../components';
import { sizes } from '../../../theme';
import { WEEKDAYS } from '../utils/officeValues';
import { DividedCard } from './DividedCard';

const DETAIL_WIDTHS = ['75%', '35%', '60%', '30%'];

/** The shape of OfficeSummary and OpeningHoursSection. */
export function OfficeSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonListRow />
        <Divider />
        {DETAIL_WIDTHS.map(width => (
          <Row key={width}>
            <SkeletonBlock width={20} height={20} />
            <SkeletonBlock width={width} />
          </Row>
        ))}
        <SkeletonButton />
      </Card>
      <SkeletonLabel />
      <DividedCard gap="none">
        {WEEKDAYS.map(weekday => (
          <Row key={weekday} justify="space-between" style={styles.listRow}>
            <SkeletonBlock width="25%" height={14} />
            <SkeletonBlock width="35%" height={14} />
          </Row>
        ))}
      </DividedCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  listRow: { minHeight: sizes.touchTarget },
});
