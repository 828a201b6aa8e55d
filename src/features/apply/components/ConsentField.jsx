import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Checkbox, Field, TextButton } from '../../../components';
import { spacing } from '../../../theme';

export function ConsentField({ ref, value, error, isGuardian, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card gap="none" variant={value && 'selected'} style={styles.card}>
      <Field
        ref={ref}
        label={t('apply.summary.consentLabel')}
        labelProps={{ variant: 'overline', color: 'textSecondary' }}
        error={error}
      >
        <Checkbox
          label={t(
            isGuardian
              ? 'apply.summary.guardianConsent'
              : 'apply.summary.consent',
          )}
          value={value}
          onChange={onChange}
        />
      </Field>
      <TextButton
        label={t('auth.notice.link')}
        style={styles.link}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link's touch target replaces most of the bottom padding.
  card: { paddingBottom: spacing.xs },
  // Aligns the link with the checkbox's label.
  link: { alignSelf: 'flex-start', marginLeft: spacing.xl + spacing.lg },
});
