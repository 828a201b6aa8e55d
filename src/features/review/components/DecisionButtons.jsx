import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FooterHint, Row } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';

const variantsByAction = {
  reject: 'danger',
  return: 'secondary',
  approve: 'primary',
};

export function DecisionButtons({ disabled, onSelect }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <FooterHint icon="cloud-offline-outline">
          {t('common.needsConnection')}
        </FooterHint>
      )}
      <Row wrap gap="sm">
        {Object.entries(variantsByAction).map(([action, variant]) => (
          <Button
            key={action}
            variant={variant}
            label={t(`review.${action}.action`)}
            disabled={disabled || !isOnline}
            style={[styles.button, action === 'approve' && styles.wide]}
            onPress={() => onSelect(action)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  wide: { flexGrow: 6 },
});
