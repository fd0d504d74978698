import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output, string> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      error={fieldState.error?.message}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
