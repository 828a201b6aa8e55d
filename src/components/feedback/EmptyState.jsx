import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { EmptyIllustration } from '../artwork/EmptyIllustration';
import { Button } from '../buttons/Button';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Text } from '../text/Text';

/**
 * Fills its parent's free height. `icon` and `tone` add a badge to the illustration.
 * `action` holds the props of a Button.
 */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Card style={styles.card}>
      <EmptyIllustration icon={icon} tone={tone} />
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
