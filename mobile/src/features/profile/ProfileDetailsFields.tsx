import type { WeightUnit } from '@cairnwell/core/entities';
import { convertProfileDetailsInput } from '@cairnwell/core/profile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame, FormTextField, OptionGroup } from '@/design';
import { FormWeightField } from '@/features/common';
import { bodyUnitOptions, profileText } from '@/i18n/profile';
import { HeightField } from './HeightField';
import type { ProfileDetailsForm } from './useProfileDetailsForm';

export function ProfileDetailsFields({ form }: { form: ProfileDetailsForm }): ReactElement {
  const { control } = form;
  const { field: unitField } = useController({ control, name: 'weightUnit' });

  function changeUnit(weightUnit: WeightUnit): void {
    const { heightCm, goalWeightKg } = convertProfileDetailsInput(form.getValues(), weightUnit);
    form.setValue('heightCm', heightCm, { shouldDirty: true });
    form.setValue('goalWeightKg', goalWeightKg, { shouldDirty: true });
    form.clearErrors(['heightCm', 'goalWeightKg']);
    unitField.onChange(weightUnit);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={profileText.name}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldFrame label={profileText.units}>
        <OptionGroup
          label={profileText.units}
          appearance="segments"
          options={bodyUnitOptions}
          value={unitField.value}
          onChange={changeUnit}
        />
      </FieldFrame>
      <HeightField control={control} weightUnit={unitField.value} />
      <FormWeightField
        control={control}
        name="goalWeightKg"
        label={profileText.goalWeight}
        unit={unitField.value}
      />
    </>
  );
}
