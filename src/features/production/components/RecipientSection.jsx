import { useTranslation } from 'react-i18next';
import { DetailRow, SectionLabel } from '../../../components';
import { extractDigits, formatIdentifier } from '../../../utils/format';
import { dialNumber } from '../../applications/utils/contactLinks';
import { formatAddress } from '../../profile/utils/formatAddress';
import { ValueCard } from '../../review/components/ValueCard';

/** The delivery address and the applicant's phone. Renders nothing once the account is deleted. */
export function RecipientSection({ application }) {
  const { t } = useTranslation();
  const { applicant, deliveryAddress } = application;
  if (!deliveryAddress) return null;
  const address = formatAddress(deliveryAddress);
  const phone = formatIdentifier(applicant.phone);

  const callAction = {
    label: t('production.recipient.callShort'),
    'aria-label': t('production.recipient.call'),
    onPress: () => dialNumber(applicant.phone),
  };
  return (
    <>
      <SectionLabel action={callAction}>
        {t('production.recipient.title')}
      </SectionLabel>
      <ValueCard>
        <DetailRow
          label={t('production.recipient.name')}
          value={deliveryAddress.recipient}
          copyText={deliveryAddress.recipient}
        />
        <DetailRow
          label={t('production.recipient.address')}
          value={address}
          copyText={address}
        />
        <DetailRow
          label={t('domain.profileFields.phone')}
          value={phone}
          copyText={extractDigits(phone)}
        />
      </ValueCard>
    </>
  );
}
