import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { ProgressBar } from './ProgressBar';

export function SegmentedProgress({ filledCount, segmentCount, ...barProps }) {
  return (
    <Row gap="xs">
      {Array.from({ length: segmentCount }, (_, index) => (
        <ProgressBar
          key={index}
          fraction={index < filledCount ? 1 : 0}
          style={styles.segment}
          {...barProps}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 } });
