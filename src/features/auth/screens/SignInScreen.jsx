import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Column,
  FormField,
  Notice,
  Screen,
  SegmentedControl,
} from '../../../components';
import { selectSignOutReason } from '../../../store/slices/authSlice';
import { spacing } from '../../../theme';
import { useOffice } from '../../catalog/hooks/useOffice';
import { PrivacyNoticeLink } from '../components/PrivacyNoticeLink';
import { SignInErrorNotice } from '../components/SignInErrorNotice';
import { SignInHero } from '../components/SignInHero';
import { useSignInForm } from '../hooks/useSignInForm';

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
  const signOutReason = useSelector(selectSignOutReason);
  const signIn = useSignInForm({
    office,
    onCodeSent: params => navigation.navigate('CodeEntry', params),
  });
  const { methods, method } = signIn;

  const footer = (
    <>
      <SignInErrorNotice
        error={signIn.error}
        waitSeconds={signIn.waitSeconds}
      />
      <Button
        label={t('auth.sendCode')}
        trailingIcon="arrow-forward"
        disabled={signIn.waitSeconds > 0}
        isBusy={signIn.isSending}
        onPress={signIn.submitForm}
      />
      <PrivacyNoticeLink />
    </>
  );

  return (
    <Screen isFullBleed footer={footer}>
      <SignInHero office={office} />
      <Column style={styles.form}>
        {signOutReason && (
          <Notice message={t(`auth.signOutReasons.${signOutReason}`)} />
        )}
        {methods.length > 1 && (
          <SegmentedControl
            options={methods.map(value => ({
              value,
              label: t(`auth.methods.${value}`),
            }))}
            value={method}
            onChange={signIn.changeMethod}
          />
        )}
        <FormField
          key={method}
          control={signIn.control}
          name={method}
          rules={signIn.rules}
          {...inputPropsByMethod[method]}
          label={t(`auth.methods.${method}`)}
          placeholder={t(`auth.placeholders.${method}`)}
          hint={t('auth.hint')}
          enterKeyHint="send"
          onSubmitEditing={signIn.submitForm}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
