import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  DocumentIllustration,
  ListRow,
  Row,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { usePendingActions } from '../hooks/usePendingActions';

/** One banner for all `applications` that wait for the resident. Renders nothing when none does. */
export function ActionBanner({ applications }) {
  const { t } = useTranslation();
  const actions = usePendingActions(applications);
  if (actions.length === 0) return null;

  const isPickupOnly = actions.every(({ name }) => name === 'pickup');
  const tone = isPickupOnly ? 'success' : 'warning';
  const heading = (
    <Text role="heading" variant="overline" color={tone}>
      {t(isPickupOnly ? 'home.documentReady' : 'home.actionNeeded')}
    </Text>
  );
  return (
    <Card variant={tone} gap="none" style={styles.banner}>
      {actions.length === 1 ? (
        <SingleAction heading={heading} action={actions[0]} />
      ) : (
        <ActionList heading={heading} actions={actions} />
      )}
    </Card>
  );
}

function SingleAction({ heading, action }) {
  return (
    <Row>
      <Column fill gap="xs">
        {heading}
        <Column gap="none">
          <Text variant="bodyStrong">{action.title}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {action.typeName}
          </Text>
        </Column>
      </Column>
      <Button
        isCompact
        label={action.label}
        aria-label={`${action.label}: ${action.typeName}`}
        style={styles.button}
        onPress={action.openScreen}
      />
    </Row>
  );
}

function ActionList({ heading, actions }) {
  return (
    <>
      {heading}
      <Column gap="none" style={styles.list}>
        {actions.map(action => (
          <ListRow
            key={action.applicationId}
            leading={<DocumentIllustration code={action.typeCode} width={36} />}
            title={action.title}
            subtitle={action.typeName}
            onPress={action.openScreen}
          />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.md },
  button: { maxWidth: '50%' },
  // The last row's touch target already pads the banner.
  list: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
