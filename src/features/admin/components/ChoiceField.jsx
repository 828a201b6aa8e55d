import { ChoiceChip, Field, Row } from '../../../components';

/** @param {{ options: { value: string, label: string, icon?: string }[] }} props Radio chips, of which one is always selected. */
export function ChoiceField({ options, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Row
        wrap
        role="radiogroup"
        aria-label={fieldProps.label}
        gap="sm"
        rowGap="none"
      >
        {options.map(option => (
          <ChoiceChip
            key={option.value}
            icon={option.icon}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
