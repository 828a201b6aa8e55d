import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { FooterHint } from '../feedback/FooterHint';
import { Button } from './Button';

/** A Button for an action that needs the server. Offline it is disabled and says why. */
export function OnlineButton({ offlineHint, disabled, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <FooterHint icon="cloud-offline-outline">
          {offlineHint ?? t('common.needsConnection')}
        </FooterHint>
      )}
      <Button disabled={disabled || !isOnline} {...props} />
    </>
  );
}
