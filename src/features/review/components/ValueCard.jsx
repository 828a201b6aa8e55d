import { StyleSheet } from 'react-native';
import { Card, Column, SkeletonDetailRow } from '../../../components';
import { sizes, spacing } from '../../../theme';

/** A Card for copyable DetailRows, whose touch targets already space them. */
export function ValueCard({ children }) {
  return (
    <Card gap="none" style={styles.card}>
      {children}
    </Card>
  );
}

export function ValueCardSkeleton({ rowCount }) {
  return (
    <ValueCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} justify="center" style={styles.skeletonRow}>
          <SkeletonDetailRow />
        </Column>
      ))}
    </ValueCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  skeletonRow: { height: sizes.touchTarget },
});
