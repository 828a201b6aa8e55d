import { useTranslation } from 'react-i18next';
import { Button, FooterHint } from '../../../components';

const MAX_ADDRESS_COUNT = 10;

/** At the server's address limit it is disabled and says why. Other props go to the Button. */
export function AddAddressButton({ addressCount, ...buttonProps }) {
  const { t } = useTranslation();
  const isAtLimit = addressCount >= MAX_ADDRESS_COUNT;
  return (
    <>
      {isAtLimit && (
        <FooterHint>
          {t('errors.codes.address_limit_reached', {
            limit: MAX_ADDRESS_COUNT,
          })}
        </FooterHint>
      )}
      <Button
        icon="add"
        label={t('profile.addresses.add')}
        disabled={isAtLimit}
        {...buttonProps}
      />
    </>
  );
}
