import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  createThemedStyles,
  DarkThemeProvider,
  radius,
  spacing,
} from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

const toastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <ToastCard icon="checkmark-circle" tone="success" message={text1} />
    ),
  error: ({ text1, isVisible }) =>
    isVisible && (
      <ToastCard icon="alert-circle" tone="danger" message={text1} />
    ),
};

/** A toast is drawn under an open Sheet, so a Sheet shows its errors with ErrorNotice. */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}

/** Toasts are dark in both themes, so that they stand out from the light header. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <DarkThemeProvider>
      <Toast
        config={toastConfig}
        topOffset={Math.max(insets.top, spacing.sm) + spacing.sm}
        visibilityTime={3000}
      />
    </DarkThemeProvider>
  );
}

function ToastCard({ icon, tone, message }) {
  const styles = useStyles();
  return (
    <Row gap="sm" justify="center" style={styles.card}>
      <Icon name={icon} color={tone} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    // Covers the header's title and leaves its buttons uncovered.
    width: '66%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 6px 20px -8px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
}));
