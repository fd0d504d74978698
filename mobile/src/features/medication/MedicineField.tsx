import { UK_MEDICINES } from '@cairnwell/core/medication';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '@/design';
import { medicationText } from '@/i18n/medication';
import { ShortcutTextField } from './ShortcutTextField';

const text = medicationText.plan;

interface MedicineFieldProps {
  /** The names to offer. Defaults to the UK brands. */
  drugNames?: readonly string[];
  onChangeText?: (drugName: string) => void;
}

export function MedicineField<Values extends FieldValues, Output>({
  drugNames = UK_MEDICINES.map(({ brand }) => brand),
  ...fieldProps
}: FormFieldProps<Values, Output, string> & MedicineFieldProps): ReactElement {
  return (
    <ShortcutTextField
      {...fieldProps}
      label={text.medicineName}
      placeholder={text.medicinePlaceholder}
      autoCapitalize="words"
      autoCorrect={false}
      shortcutsLabel={text.medicineShortcuts}
      shortcuts={drugNames.map((name) => ({ value: name, label: name }))}
    />
  );
}
