import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { showToast } from '../feedback/ToastHost';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { Icon } from './Icon';

/** A label and its value, which drops below the label when it is long. A press copies `copyText`. */
export function DetailRow({ label, value, copyText }) {
  const { t } = useTranslation();
  const content = (
    <Row wrap gap="lg" rowGap="none" justify="space-between">
      <Text color="textSecondary" style={styles.shrinkable}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.shrinkable}>
        {value}
      </Text>
    </Row>
  );
  if (!copyText) return content;

  async function copyValue() {
    await setStringAsync(copyText);
    showToast(t('common.copied', { label }));
  }

  return (
    <Touchable
      aria-label={`${t('common.copyValue', { label })}: ${value}`}
      style={styles.button}
      onPress={copyValue}
    >
      <Column fill>{content}</Column>
      <Icon name="copy-outline" size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
