import {
  createThemedStyles,
  fonts,
  radius,
  sizes,
  spacing,
  textVariants,
} from '../../theme';

export const useInputStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  text: {
    fontFamily: fonts.regular,
    fontSize: textVariants.bodyLarge.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: sizes.input * 2, textAlignVertical: 'top' },
  // An outline thickens the border without moving the content.
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.danger,
    outlineColor: colors.danger,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
