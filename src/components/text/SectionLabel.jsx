import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { Row } from '../layout/Row';
import { Text } from './Text';

export function SectionLabel({ children }) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.label}
      >
        {children}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { marginTop: spacing.sm },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
