import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionGroup, type OptionGroupProps } from '../components/OptionGroup';
import { FieldFrame, type FormFieldProps } from './FieldFrame';

type FormOptionFieldProps<Values extends FieldValues, Output, Value> = FormFieldProps<
  Values,
  Output,
  Value | null
> &
  Omit<OptionGroupProps<Value>, 'value' | 'onChange'> & { hint?: string };

export function FormOptionField<Values extends FieldValues, Output, Value>({
  control,
  name,
  hint,
  ...groupProps
}: FormOptionFieldProps<Values, Output, Value>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} label={groupProps.label} hint={hint} error={fieldState.error?.message}>
      <OptionGroup {...groupProps} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
