import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Button,
  Chip,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScreenTitle,
  showToast,
  Text,
  TextButton,
} from '../../../components';
import { signInWithCode } from '../../../store/authThunks';
import { formatCountdown } from '../../../utils/format';
import { playErrorHaptic } from '../../../utils/haptics';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { SignInErrorNotice } from '../components/SignInErrorNotice';
import { useCountdown } from '../hooks/useCountdown';
import { useRequestCode } from '../hooks/useRequestCode';
import { useSignInError } from '../hooks/useSignInError';

export function CodeEntryScreen({ navigation, route }) {
  const { method, identifier, resendAfterSeconds } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const cooldown = useCountdown(resendAfterSeconds);
  const { error, waitSeconds, reportError, clearError } = useSignInError();
  const isLocked = error?.code === 'too_many_attempts';
  const resendWaitSeconds = Math.max(cooldown.remainingSeconds, waitSeconds);

  const verification = useMutation({
    mutationFn: enteredCode =>
      dispatch(signInWithCode({ identifier, code: enteredCode })),
    onMutate: clearError,
    onError: verificationError => {
      playErrorHaptic();
      reportError(verificationError);
      if (verificationError.code === 'invalid_code') setCode('');
    },
  });
  const codeRequest = useRequestCode({
    onMutate: clearError,
    onError: reportError,
    onSuccess: delivery => {
      cooldown.startCountdown(delivery.resendAfterSeconds);
      showToast(t('auth.code.resent'));
    },
  });

  function changeCode(newCode) {
    if (isLocked || verification.isPending || newCode === code) return;
    clearError();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
  }

  const footer = (
    <Button
      label={t('auth.code.verify')}
      disabled={isLocked || code.length < CODE_LENGTH}
      isBusy={verification.isPending}
      onPress={() => verification.mutate(code)}
    />
  );
  const nonBreakingIdentifier = identifier.replaceAll(' ', '\u00A0');
  const subtitle = (
    <>
      {t('auth.code.sentTo')}{' '}
      <Text variant="bodyStrong">{nonBreakingIdentifier}</Text>.{' '}
      {t('auth.code.lifetime')}
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle title={t(`auth.code.title.${method}`)} subtitle={subtitle} />
      <CodeInput
        value={code}
        isInvalid={error?.code === 'invalid_code'}
        onChange={changeCode}
      />
      <SignInErrorNotice error={error} waitSeconds={waitSeconds} />
      <Row wrap gap="none" justify="space-between">
        <TextButton
          label={t(`auth.code.change.${method}`)}
          onPress={navigation.goBack}
        />
        {resendWaitSeconds > 0 ? (
          <Chip
            icon="time-outline"
            label={t('auth.code.resendIn', {
              waitTime: formatCountdown(resendWaitSeconds),
            })}
          />
        ) : (
          <TextButton
            label={t('auth.code.resend')}
            disabled={codeRequest.isPending}
            onPress={() => codeRequest.mutate(identifier)}
          />
        )}
      </Row>
      <Notice
        icon="shield-checkmark-outline"
        message={t('auth.code.warning')}
      />
    </Screen>
  );
}
