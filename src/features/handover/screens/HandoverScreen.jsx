import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  OfflineBanner,
  ScreenTitle,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  createThemedStyles,
  DarkThemeProvider,
  radius,
  spacing,
} from '../../../theme';
import { HandoverSheet } from '../components/HandoverSheet';
import { Scanner } from '../components/Scanner';
import { useHandover } from '../hooks/useHandover';

export function HandoverScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const handover = useHandover();

  return (
    <View style={styles.screen}>
      <View style={[styles.camera, { paddingTop: insets.top }]}>
        {/* A camera that stays mounted in a hidden tab keeps running, and reports no codes afterwards. */}
        {isFocused && (
          <DarkThemeProvider>
            <StatusBar style="light" />
            <Scanner
              isPaused={!handover.canScan || !isOnline}
              onScan={handover.lookUpPayload}
            />
          </DarkThemeProvider>
        )}
      </View>
      <View style={styles.panel}>
        <OfflineBanner />
        <Column gap="lg" style={styles.instructions}>
          <ScreenTitle
            title={t('handover.title')}
            subtitle={t(isOnline ? 'handover.instruction' : 'handover.paused')}
          />
          <Button
            variant="secondary"
            icon="keypad-outline"
            label={t('handover.typeCode')}
            disabled={!isOnline}
            onPress={handover.startTyping}
          />
        </Column>
      </View>
      {handover.source && <HandoverSheet handover={handover} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  // The preview continues behind the panel's rounded corners.
  camera: { flex: 1, marginBottom: -radius.sheet, paddingBottom: radius.sheet },
  panel: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  instructions: { padding: spacing.lg, paddingTop: spacing.md },
}));
