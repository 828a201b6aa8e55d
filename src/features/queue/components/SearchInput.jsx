import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, Row, Touchable } from '../../../components';
import {
  createThemedStyles,
  fonts,
  radius,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../../../theme';

const MAX_TERM_LENGTH = 100;

/** Its two icons share one position, so that a whole NIK fits on a narrow screen. */
export function SearchInput({ value, autoFocus, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="none" style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={t('queue.search.placeholder')}
        placeholder={t('queue.search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        value={value}
        maxLength={MAX_TERM_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {value === '' ? (
        <View style={styles.accessory}>
          <Icon name="search" color="textSecondary" />
        </View>
      ) : (
        <Touchable
          aria-label={t('queue.search.clear')}
          style={styles.accessory}
          onPress={() => onChange('')}
        >
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingLeft: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: textVariants.bodyLarge.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  accessory: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
}));
