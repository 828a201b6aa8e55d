import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Column, Screen, ScreenTitle } from '../../../components';
import { PrivacyNoticeLink } from '../../auth/components/PrivacyNoticeLink';
import { ProfileFields } from '../components/ProfileFields';
import { SetupHeader } from '../components/SetupHeader';
import { IDENTITY_FIELDS } from '../utils/profileValues';

export function SetupIdentityScreen({ navigation, form }) {
  const { t } = useTranslation();

  const openNextStep = form.handleSubmit(() => {
    Keyboard.dismiss();
    navigation.navigate('SetupResidence');
  });

  const footer = (
    <Button
      label={t('common.continue')}
      trailingIcon="arrow-forward"
      onPress={openNextStep}
    />
  );
  return (
    <Screen header={<SetupHeader step={1} />} footer={footer}>
      <Column gap="lg">
        <ScreenTitle
          title={t('profile.setup.identityTitle')}
          subtitle={t('profile.setup.identitySubtitle')}
        />
        <ProfileFields form={form} names={IDENTITY_FIELDS} />
      </Column>
      {/* The footer stays above the keyboard, where the link would leave a small phone no room for the field. */}
      <Column style={styles.privacyLink}>
        <PrivacyNoticeLink />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ privacyLink: { marginTop: 'auto' } });
