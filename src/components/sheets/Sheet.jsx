import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { FadeIn } from '../feedback/FadeIn';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { ScrollToViewContext } from '../screen/Screen';
import { Text } from '../text/Text';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** A modal bottom sheet, open while it is mounted. Android's back button and the scrim call `onClose`. */
export function Sheet(props) {
  return (
    <SheetFrame label={props.title} onClose={props.onClose}>
      <SheetContent {...props} />
    </SheetFrame>
  );
}

/** Holds one SheetContent at a time. Consecutive steps share a frame, because iOS cannot swap modals. */
export function SheetFrame({ label, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaSpacing = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <FadeIn distance={0} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView
        behavior="padding"
        // An open keyboard covers the bottom inset, so the padding for it goes behind the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onClose()}
        />
        <FadeIn
          distance={64}
          style={[styles.sheet, safeAreaSpacing]}
          onAccessibilityEscape={onClose}
        >
          {children}
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** `header` replaces the title and the close button. */
export function SheetContent({ title, header, footer, onClose, children }) {
  const { t } = useTranslation();
  const { scrollRef, contentRef } = useScrollToFocusedInput();
  const styles = useStyles();
  return (
    <>
      <Row style={styles.gutters}>
        {header ?? (
          <>
            <Text fill role="heading" variant="title">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </>
        )}
      </Row>
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.gutters, styles.content]}
      >
        <ScrollToViewContext value={null}>{children}</ScrollToViewContext>
      </ScrollView>
      {footer && (
        <Column gap="sm" style={styles.gutters}>
          {footer}
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  gutters: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
}));
