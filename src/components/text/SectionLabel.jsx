import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { TextButton } from '../buttons/TextButton';
import { Row } from '../layout/Row';
import { Text } from './Text';

/** `action` holds the props of a TextButton at the end of the rule. */
export function SectionLabel({ action, children }) {
  const styles = useStyles();
  return (
    <Row style={action ? styles.rowWithAction : styles.row}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.label}
      >
        {children}
      </Text>
      <View style={styles.rule} />
      {action && <TextButton style={styles.action} {...action} />}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { marginTop: spacing.sm },
  rowWithAction: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  action: { alignItems: 'flex-end' },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
