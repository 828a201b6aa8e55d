import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Column,
  Notice,
  Screen,
  SegmentedControl,
  TextField,
} from '../../../components';
import { selectHasExpired } from '../../../store/slices/authSlice';
import { spacing } from '../../../theme';
import { useOffice } from '../../catalog/hooks/useOffice';
import { PrivacyNoticeLink } from '../components/PrivacyNoticeLink';
import { SignInErrorNotice } from '../components/SignInErrorNotice';
import { SignInHero } from '../components/SignInHero';
import { useRequestCode } from '../hooks/useRequestCode';
import { useSignInError } from '../hooks/useSignInError';

const inputPropsByMethod = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
};

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const office = useOffice().data;
  const hasExpired = useSelector(selectHasExpired);
  const [chosenMethod, setChosenMethod] = useState('phone');
  const [identifiers, setIdentifiers] = useState({ phone: '', email: '' });
  const { error, waitSeconds, reportError, clearError } = useSignInError();

  const methods = Object.keys(inputPropsByMethod).filter(
    name => !office || office.signInMethods.includes(name),
  );
  const method = methods.length === 1 ? methods[0] : chosenMethod;
  const isIdentifierInvalid = error?.code === 'validation_failed';

  const codeRequest = useRequestCode({
    onMutate: clearError,
    onError: reportError,
    onSuccess: ({ resendAfterSeconds }, identifier) =>
      navigation.navigate('CodeEntry', {
        method,
        identifier,
        resendAfterSeconds,
      }),
  });
  const sendCode = () => codeRequest.mutate(identifiers[method].trim());

  function changeMethod(newMethod) {
    clearError();
    setChosenMethod(newMethod);
  }

  function changeIdentifier(text) {
    clearError();
    setIdentifiers({ ...identifiers, [method]: text });
  }

  const footer = (
    <>
      {!isIdentifierInvalid && (
        <SignInErrorNotice error={error} waitSeconds={waitSeconds} />
      )}
      <Button
        label={t('auth.sendCode')}
        trailingIcon="arrow-forward"
        disabled={waitSeconds > 0}
        isBusy={codeRequest.isPending}
        onPress={sendCode}
      />
      <PrivacyNoticeLink />
    </>
  );

  return (
    <Screen isFullBleed footer={footer}>
      <SignInHero office={office} />
      <Column style={styles.form}>
        {hasExpired && <Notice message={t('auth.expired')} />}
        {methods.length > 1 && (
          <SegmentedControl
            options={methods.map(value => ({
              value,
              label: t(`auth.methods.${value}`),
            }))}
            value={method}
            onChange={changeMethod}
          />
        )}
        <TextField
          key={method}
          {...inputPropsByMethod[method]}
          label={t(`auth.methods.${method}`)}
          placeholder={t(`auth.placeholders.${method}`)}
          hint={t('auth.hint')}
          error={isIdentifierInvalid ? t(`auth.invalid.${method}`) : undefined}
          enterKeyHint="send"
          value={identifiers[method]}
          onChange={changeIdentifier}
          onSubmitEditing={sendCode}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
