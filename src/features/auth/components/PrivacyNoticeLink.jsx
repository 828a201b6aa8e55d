import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FooterHint, Row, TextButton } from '../../../components';
import { spacing } from '../../../theme';

/** The last row of a footer whose screen collects personal data. */
export function PrivacyNoticeLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap="sm" rowGap="none" justify="center" style={styles.row}>
      <View style={styles.hint}>
        <FooterHint icon="lock-closed">{t('auth.encrypted')}</FooterHint>
      </View>
      <TextButton
        variant="captionStrong"
        label={t('auth.notice.link')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm },
  hint: { paddingVertical: spacing.sm },
});
