import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  DetailRow,
  Divider,
  Row,
  SuccessMark,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';

export function SubmittedConfirmation({ reference }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <SuccessMark size={32} />
        <Column fill gap="none">
          <Text role="heading" variant="heading">
            {t('applications.confirmation.title')}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('applications.confirmation.message')}
          </Text>
        </Column>
      </Row>
      <Column gap="xs" style={styles.reference}>
        <Divider />
        <DetailRow
          label={t('applications.reference')}
          value={reference}
          copyText={reference}
        />
      </Column>
    </Card>
  );
}

// The copy button's touch target already pads the row.
const styles = StyleSheet.create({ reference: { marginBottom: -spacing.md } });
