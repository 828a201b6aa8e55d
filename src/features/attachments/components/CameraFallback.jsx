import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Column, EmptyState } from '../../../components';
import { spacing } from '../../../theme';

/** Says why there is no camera, and offers the gallery before `actions`, which hold Button props. */
export function CameraFallback({ title, message, actions, onOpenGallery }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column style={styles.explanation}>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={title}
          message={message}
        />
      </Column>
      <Button
        icon="images-outline"
        label={t('attachments.camera.chooseFromGallery')}
        onPress={onOpenGallery}
      />
      {actions.map(action => (
        <Button key={action.label} variant="secondary" {...action} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  explanation: { flexGrow: 1, paddingBottom: spacing.sm },
});
