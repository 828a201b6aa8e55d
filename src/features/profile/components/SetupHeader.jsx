import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepHeader } from '../../../components';
import { LeaveSetupSheet } from './LeaveSetupSheet';

const STEP_COUNT = 2;

/** No screen precedes setup, so Close and the first step's Back open LeaveSetupSheet. */
export function SetupHeader({ step }) {
  const { t } = useTranslation();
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
        <LeaveSetupSheet onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
