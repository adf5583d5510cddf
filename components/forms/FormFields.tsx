import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { DateField, type DateFieldProps, TextField, type TextFieldProps } from '@/design-system';

interface ControlProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A `TextField` bound to a string in a react-hook-form form. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Input, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** A `FormTextField` for an amount in dollars. */
export function FormPriceField<Input extends FieldValues, Output>(
  props: ControlProps<Input, Output> & TextFieldProps,
) {
  return <FormTextField prefix="S$" inputMode="decimal" {...props} />;
}

/** A `DateField` bound to a date or null in a react-hook-form form. */
export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Input, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
