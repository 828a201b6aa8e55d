import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  DetailRow,
  Divider,
  ListRow,
  SectionLabel,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatAddress } from '../../profile/utils/formatAddress';
import { OfficeRows } from './OfficeRows';

/** How the document reaches the resident: the office, or the address and the shipment. */
export function FulfilmentSection({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, fulfilment, allowedActions } = application;
  return (
    <>
      <SectionLabel>{t(`applications.fulfilment.${fulfilment}`)}</SectionLabel>
      <Card>
        {fulfilment === 'pickup' ? (
          <OfficeRows />
        ) : (
          <DeliveryRows application={application} />
        )}
        {allowedActions.includes('fulfilment') && (
          <>
            <Divider />
            <ListRow
              icon="swap-horizontal-outline"
              title={t('applications.fulfilment.change')}
              subtitle={t('applications.fulfilment.changeHint')}
              onPress={() =>
                navigation.navigate('Fulfilment', { applicationId: id })
              }
            />
          </>
        )}
      </Card>
    </>
  );
}

function DeliveryRows({ application }) {
  const { t } = useTranslation();
  const { deliveryAddress, courier, trackingNo } = application;
  return (
    <>
      <ListRow
        icon="home-outline"
        title={deliveryAddress.recipient}
        subtitle={formatAddress(deliveryAddress)}
      />
      {trackingNo && (
        <>
          <Divider />
          <Column gap="none" style={styles.shipment}>
            <DetailRow
              label={t('applications.fulfilment.courier')}
              value={courier}
            />
            <DetailRow
              label={t('applications.fulfilment.trackingNumber')}
              value={trackingNo}
              copyText={trackingNo}
            />
          </Column>
        </>
      )}
    </>
  );
}

// The copy button's touch target already pads the row.
const styles = StyleSheet.create({ shipment: { marginBottom: -spacing.md } });
