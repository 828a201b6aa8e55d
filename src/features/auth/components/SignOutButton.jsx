import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { SignOutSheet } from './SignOutSheet';

export function SignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
