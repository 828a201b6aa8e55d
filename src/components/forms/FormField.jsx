import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a TextField, or the field given as `component`, to a react-hook-form `control`. */
export function FormField({
  component: Component = TextField,
  control,
  name,
  rules,
  ...props
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Component
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
