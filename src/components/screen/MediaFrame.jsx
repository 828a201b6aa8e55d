import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { DarkThemeProvider } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/** A ScreenFrame for a full-screen camera or picture: dark in both themes, with a close button. */
export function MediaFrame({ footer, children, ...headerProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeButton = (
    <IconButton
      icon="close"
      label={t('common.close')}
      onPress={navigation.goBack}
    />
  );
  return (
    <DarkThemeProvider>
      <StatusBar style="light" />
      <ScreenFrame
        header={<ScreenHeader leading={closeButton} {...headerProps} />}
        footer={footer}
        hasFadingEdges={false}
      >
        {children}
      </ScreenFrame>
    </DarkThemeProvider>
  );
}
