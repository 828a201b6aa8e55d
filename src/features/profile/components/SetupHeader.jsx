import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet, StepHeader } from '../../../components';
import { signOut } from '../../../store/authThunks';
import { formatIdentifier } from '../../../utils/format';
import { useProfile } from '../hooks/useProfile';

const STEP_COUNT = 2;

/** The only way out of setup is to sign out, so Close and the first step's Back offer that. */
export function SetupHeader({ step }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { identifier } = useProfile().data;
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = () => setIsConfirming(true);

  return (
    <>
      <StepHeader
        title={t('profile.setup.title')}
        step={step}
        stepCount={STEP_COUNT}
        onBack={step === 1 ? openConfirmation : undefined}
        onClose={openConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('profile.setup.leaveTitle')}
          message={t('profile.setup.leaveMessage', {
            identifier: formatIdentifier(identifier),
          })}
          confirmLabel={t('auth.signOut.action')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
