import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionLabel } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatRupiah, joinWithDots } from '../../../utils/format';
import {
  findPayment,
  getFeeStatus,
  listRefunds,
  resultAppearances,
  tonesByFeeStatus,
} from '../../payment/utils/paymentResults';
import { fulfilmentIcons } from '../../production/utils/fulfilmentIcons';
import { formatAddress } from '../../profile/utils/formatAddress';

export function PaymentFulfilmentSection({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fee, fulfilment, deliveryAddress, courier, trackingNo } = application;
  const feeStatus = getFeeStatus(application);
  const payment = findPayment(application, 'paid');
  return (
    <>
      <SectionLabel>
        {t(
          fulfilment
            ? 'review.sections.paymentAndFulfilment'
            : 'review.sections.payment',
        )}
      </SectionLabel>
      <Card>
        <ListRow
          icon="wallet-outline"
          tone={tonesByFeeStatus[feeStatus]}
          title={fee === 0 ? t('common.free') : formatRupiah(fee)}
          subtitle={joinWithDots(
            t(`review.feeStatuses.${feeStatus}`),
            payment && formatDateTime(payment.paidAt),
          )}
        />
        {listRefunds(application).map(({ id, status, amount }) => (
          <ListRow
            key={id}
            {...resultAppearances[status]}
            title={formatRupiah(amount)}
            subtitle={t(`payment.settlements.${status}`)}
          />
        ))}
        {fulfilment && (
          <ListRow
            icon={fulfilmentIcons[fulfilment]}
            title={t(`applications.fulfilment.${fulfilment}`)}
            subtitle={
              deliveryAddress &&
              joinWithDots(
                deliveryAddress.recipient,
                formatAddress(deliveryAddress),
              )
            }
          />
        )}
        {courier ? (
          <ListRow
            icon="cube-outline"
            title={courier}
            subtitle={trackingNo}
            onPress={() =>
              navigation.navigate('Delivery', { applicationId: application.id })
            }
          />
        ) : null}
      </Card>
    </>
  );
}
