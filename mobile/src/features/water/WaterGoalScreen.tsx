import { PROFILE_ID } from '@cairnwell/core/entities';
import { createWaterGoalFormSchema } from '@cairnwell/core/water';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { patchRecord, useProfile } from '@/data';
import { ActionButton, FormTextField, ScreenLayout, SurfaceCard } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { waterText } from '@/i18n/water';
import { formatVolumeInput, getVolumeInputProps } from './volumeInput';

export function WaterGoalScreen(): ReactElement {
  const { waterGoalMl, volumeUnit } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createWaterGoalFormSchema(volumeUnit, waterGoalMl)),
    defaultValues: { amount: formatVolumeInput(waterGoalMl, volumeUnit) },
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const submitForm = handleSubmit(({ amount }) =>
    saveAndClose([patchRecord('profile', PROFILE_ID, { waterGoalMl: amount })], {
      message: waterText.goal.updated,
    }),
  );
  return (
    <ScreenLayout
      title={waterText.goal.title}
      footer={<ActionButton label={commonText.save} onPress={submitForm} />}
    >
      <SurfaceCard>
        <FormTextField
          control={control}
          name="amount"
          label={waterText.goal.label}
          hint={waterText.goal.hint}
          {...getVolumeInputProps(volumeUnit)}
          onSubmitEditing={() => void submitForm()}
        />
      </SurfaceCard>
    </ScreenLayout>
  );
}
