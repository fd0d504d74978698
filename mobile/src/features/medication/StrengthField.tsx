import { findMedicineByBrand, formatStrength } from '@cairnwell/core/medication';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '@/design';
import { medicationText } from '@/i18n/medication';
import { ShortcutTextField } from './ShortcutTextField';

export function StrengthField<Values extends FieldValues, Output>({
  drugName,
  ...formProps
}: FormFieldProps<Values, Output, string> & { drugName: string }): ReactElement {
  const strengthsMg = findMedicineByBrand(drugName)?.strengthsMg ?? [];
  return (
    <ShortcutTextField
      {...formProps}
      label={medicationText.strength}
      unit={medicationText.strengthUnit}
      inputMode="decimal"
      shortcutsLabel={medicationText.strengthShortcuts}
      shortcuts={strengthsMg.map((doseMg) => ({
        value: String(doseMg),
        label: formatStrength(doseMg),
      }))}
    />
  );
}
