import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DatePickerField, type FormFieldProps } from '@/design';

interface DateFieldOptions {
  label: string;
  hint?: string;
  today: LocalDate;
  maximumDate?: LocalDate;
  /** For an optional date. */
  isClearable?: boolean;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...pickerProps
}: FormFieldProps<Values, Output, LocalDate | null> & DateFieldOptions): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  function changeDate(date: LocalDate): void {
    field.onChange(date);
    // A picker has no blur event, so a selection marks the field as touched.
    field.onBlur();
  }

  return (
    <DatePickerField
      ref={ref}
      {...pickerProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={changeDate}
      onClear={isClearable && field.value !== null ? () => field.onChange(null) : undefined}
    />
  );
}
