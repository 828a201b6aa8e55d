import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { formatRupiah } from '../../../utils/format';
import { getFeeStatus } from '../../payment/utils/paymentResults';

/** Opens the receipt. An amount beside it always means that the amount was paid. */
export function ReceiptRow({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const valuesByFeeStatus = {
    free: t('common.free'),
    paid: formatRupiah(application.fee),
  };
  return (
    <ListRow
      icon="receipt-outline"
      title={t('applications.receipt.title')}
      value={valuesByFeeStatus[getFeeStatus(application)]}
      onPress={() =>
        navigation.navigate('Receipt', { applicationId: application.id })
      }
    />
  );
}
