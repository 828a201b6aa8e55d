import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  Row,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { radius, sizes, spacing } from '../../../theme';
import { WEEKDAYS } from '../utils/officeValues';
import { DividedCard } from './DividedCard';

const DETAIL_WIDTHS = ['75%', '35%', '60%', '30%'];

/** The shape of OfficeSummary and OpeningHoursSection. */
export function OfficeSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Row style={styles.listRow}>
          <SkeletonBlock width={sizes.tile} height={sizes.tile} />
          <Column fill gap="sm">
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="45%" />
          </Column>
        </Row>
        <Divider />
        {DETAIL_WIDTHS.map(width => (
          <Row key={width}>
            <SkeletonBlock width={20} height={20} />
            <SkeletonBlock width={width} />
          </Row>
        ))}
        <SkeletonBlock height={sizes.touchTarget} borderRadius={radius.pill} />
      </Card>
      <Row style={styles.sectionLabel}>
        <SkeletonBlock width="35%" />
      </Row>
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
  sectionLabel: { marginTop: spacing.md },
});
