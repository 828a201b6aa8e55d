import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';
import { formatRupiah } from '../../../utils/format';

export function FeeChip({ fee }) {
  const { t } = useTranslation();
  return fee === 0 ? (
    <Chip tone="success" label={t('common.free')} />
  ) : (
    <Chip label={formatRupiah(fee)} />
  );
}
