import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

export function PhotoReview({ photoUri, onRetake, onAccept }) {
  const { t } = useTranslation();
  return (
    <Column fill gap="lg" style={styles.container}>
      <Image
        accessible
        accessibilityLabel={t('attachments.camera.photo')}
        source={{ uri: photoUri }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.photo}
      />
      <Column gap="xs" style={styles.gutters}>
        <Text role="heading" variant="heading" align="center">
          {t('attachments.camera.checkTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('attachments.camera.checkTip')}
        </Text>
      </Column>
      <Row wrap gap="sm" style={styles.gutters}>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('attachments.camera.retake')}
          style={styles.button}
          onPress={onRetake}
        />
        <Button
          icon="checkmark"
          label={t('attachments.camera.usePhoto')}
          style={styles.button}
          onPress={onAccept}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  photo: { flex: 1 },
  gutters: { paddingHorizontal: spacing.lg },
  button: { flexGrow: 1, minWidth: '40%' },
});
