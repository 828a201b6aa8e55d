import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components';
import { spacing } from '../../../theme';

/** A Card with a Divider between its `children`, which is an array of keyed rows. */
export function DividedCard({ gap = 'sm', children }) {
  return (
    <Card gap={gap} style={styles.card}>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
