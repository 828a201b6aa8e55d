import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { DetailRow, SectionLabel, showToast } from '../../../components';
import { extractDigits, formatIdentifier } from '../../../utils/format';
import { formatAddress } from '../../profile/utils/formatAddress';
import { ValueCard } from '../../review/components/ValueCard';

/** The delivery address and the applicant's phone. Renders nothing once the account is deleted. */
export function RecipientSection({ application }) {
  const { t } = useTranslation();
  const { applicant, deliveryAddress } = application;
  if (!deliveryAddress) return null;
  const address = formatAddress(deliveryAddress);
  const phone = formatIdentifier(applicant.phone);

  function callApplicant() {
    openURL(`tel:${applicant.phone}`).catch(() =>
      showToast(t('production.recipient.cannotCall'), 'error'),
    );
  }

  const callAction = {
    label: t('production.recipient.callShort'),
    'aria-label': t('production.recipient.call'),
    onPress: callApplicant,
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
