import type { WeightUnit } from '@cairnwell/core/entities';
import { convertProfileDetailsInput } from '@cairnwell/core/profile';
import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { FieldFrame, FormTextField, OptionGroup } from '@/design';
import { FormWeightField } from '@/features/common';
import { bodyUnitOptions, profileText } from '@/i18n/profile';
import { HeightField } from './HeightField';
import type { ProfileDetailsForm } from './useProfileDetailsForm';

interface ProfileDetailsFieldsProps {
  form: ProfileDetailsForm;
  isWeightEnabled: boolean;
  isUnitHidden?: boolean;
}

export function ProfileDetailsFields({
  form,
  isWeightEnabled,
  isUnitHidden = false,
}: ProfileDetailsFieldsProps): ReactElement {
  const { control } = form;
  const { field: unitField } = useController({ control, name: 'weightUnit' });
  const { errors } = useFormState({ control });
  // A new height can invalidate a stored goal, which must then be editable.
  const [hasGoalFailed, setHasGoalFailed] = useState(false);
  if (errors.goalWeightKg && !hasGoalFailed) setHasGoalFailed(true);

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
      {!isUnitHidden && (
        <FieldFrame label={profileText.units}>
          <OptionGroup
            label={profileText.units}
            appearance="segments"
            options={bodyUnitOptions}
            value={unitField.value}
            onChange={changeUnit}
          />
        </FieldFrame>
      )}
      <HeightField control={control} weightUnit={unitField.value} />
      {(isWeightEnabled || hasGoalFailed) && (
        <FormWeightField
          control={control}
          name="goalWeightKg"
          label={profileText.goalWeight}
          hint={profileText.goalHint}
          unit={unitField.value}
        />
      )}
    </>
  );
}
