import { StyleSheet } from 'react-native';
import { Card } from '../../../components';
import { spacing } from '../../../theme';

/** A Card for copyable DetailRows, whose touch targets already space them. */
export function ValueCard({ children }) {
  return (
    <Card gap="none" style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
