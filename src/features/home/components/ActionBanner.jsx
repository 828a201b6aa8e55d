import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatRupiah } from '../../../utils/format';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { getNextAction } from '../../applications/utils/nextAction';

/** Renders nothing unless `application` waits for the resident. */
export function ActionBanner({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = getNextAction(application);
  if (!action) return null;

  const isPickup = action.name === 'pickup';
  const tone = isPickup ? 'success' : 'warning';
  const typeName = getShortTypeName(application.typeName, application.typeCode);
  const label = t(`home.actions.${action.name}.label`);
  return (
    <Card variant={tone} style={styles.banner}>
      <Row>
        <Column fill gap="xs">
          <Text variant="overline" color={tone}>
            {t(isPickup ? 'home.documentReady' : 'home.actionNeeded')}
          </Text>
          <Text variant="bodyStrong">
            {t(`home.actions.${action.name}.message`, {
              name: typeName,
              fee: formatRupiah(application.fee),
            })}
          </Text>
        </Column>
        <Button
          isCompact
          label={label}
          aria-label={`${label}: ${typeName}`}
          style={styles.button}
          onPress={() =>
            navigation.navigate(action.routeName, {
              applicationId: application.id,
            })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.md },
  button: { maxWidth: '50%' },
});
