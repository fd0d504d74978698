import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormFieldProps } from '@/design';
import { foodText } from '@/i18n/food';

interface NutrientFieldProps {
  nutrient: keyof typeof foodText.nutrients;
  isRequired?: boolean;
}

export function FormNutrientField<Values extends FieldValues, Output>({
  control,
  name,
  nutrient,
  isRequired = false,
}: FormFieldProps<Values, Output, string> & NutrientFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name={name}
      label={foodText.nutrients[nutrient]}
      unit={nutrient === 'kcal' ? 'kcal' : 'g'}
      placeholder={isRequired ? undefined : foodText.optional}
      inputMode="decimal"
    />
  );
}
