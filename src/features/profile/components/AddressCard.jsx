import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  IconTile,
  Row,
  TextButton,
} from '../../../components';
import { AddressSummary } from './AddressSummary';

export function AddressCard({ address, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { label } = address;
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <IconTile icon="location-outline" />
        <AddressSummary address={address} />
      </Row>
      <Column gap="none">
        <Divider />
        <Row gap="lg" justify="flex-end">
          <TextButton
            label={t('common.edit')}
            aria-label={t('profile.addresses.editNamed', { label })}
            onPress={onEdit}
          />
          <TextButton
            color="danger"
            label={t('common.delete')}
            aria-label={t('profile.addresses.deleteNamed', { label })}
            onPress={onDelete}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
