import { useWindowDimensions } from 'react-native';
import { Field, Row, Text, Touchable } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';

const MIN_TILE_WIDTH = 64;

/**
 * A row of radio tiles, of which one is always selected.
 * @param {{ options: { value: string, label: string, graphic: import('react').ReactNode }[] }} props
 */
export function ChoiceField({ options, value, onChange, ...fieldProps }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Field {...fieldProps}>
      <Row
        wrap
        role="radiogroup"
        aria-label={fieldProps.label}
        gap="sm"
        align="stretch"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              style={[
                styles.tile,
                { flexBasis: MIN_TILE_WIDTH * fontScale },
                isSelected && styles.selected,
              ]}
              onPress={() => onChange(option.value)}
            >
              {option.graphic}
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.selected,
    boxShadow: `inset 0 0 0 1px ${colors.selected}`,
    backgroundColor: colors.warningFill,
  },
}));
