import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components';
import { spacing } from '../../../theme';
import { useFilePickers } from '../hooks/useFilePickers';

export function SourceButtons({ slot, label, hint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickPhoto, pickPdf } = useFilePickers(slot);
  const openCamera = () => navigation.navigate('Camera', { slot, label, hint });
  const sources = [
    { name: 'camera', icon: 'camera-outline', onPress: openCamera },
    { name: 'gallery', icon: 'images-outline', onPress: pickPhoto },
    { name: 'pdf', icon: 'document-outline', onPress: pickPdf },
  ];

  return (
    <Row wrap gap="sm">
      {sources.map(({ name, icon, onPress }) => (
        <Button
          key={name}
          isCompact
          variant="secondary"
          icon={icon}
          label={t(`attachments.sources.${name}`)}
          aria-label={`${t(`attachments.sources.${name}`)}: ${label}`}
          style={styles.button}
          onPress={onPress}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '28%', paddingHorizontal: spacing.xs },
});
