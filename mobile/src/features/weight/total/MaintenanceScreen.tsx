import { PROFILE_ID } from '@cairnwell/core/entities';
import { createMaintenanceFormSchema } from '@cairnwell/core/profile';
import type { MaintenanceRange } from '@cairnwell/core/progress';
import { createWeightInput } from '@cairnwell/core/units';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { patchRecord, useProfile, useToday } from '@/data';
import { ActionButton, NoticeBanner, ScreenLayout, SurfaceCard, Typography } from '@/design';
import { FormWeightField, useDiscardGuard, useSaveChanges } from '@/features/common';
import { maintenanceText as text } from '@/i18n/weightProgress';

export function MaintenanceScreen(): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const { maintenanceRange: storedRange, weightUnit } = profile;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMaintenanceFormSchema(profile)),
    defaultValues: {
      minKg: createWeightInput(storedRange?.minKg ?? null),
      maxKg: createWeightInput(storedRange?.maxKg ?? null),
    },
  });
  const { isDirty } = formState;
  const closeForm = useDiscardGuard(isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  const saveRange = (maintenanceRange: MaintenanceRange | null): Promise<boolean> =>
    saveAndClose([patchRecord('profile', PROFILE_ID, { maintenanceRange })], {
      message: maintenanceRange ? text.saved : text.ended,
    });
  // An unchanged range keeps its `startDate`, and so its count.
  const submitForm = handleSubmit((bounds) =>
    storedRange && !isDirty ? closeForm() : saveRange({ ...bounds, startDate: today }),
  );

  return (
    <ScreenLayout
      title={text.title}
      footer={<ActionButton label={text.save} onPress={submitForm} />}
    >
      <SurfaceCard>
        <Typography color="textSecondary">{text.introduction}</Typography>
        <FormWeightField control={control} name="minKg" label={text.lower} unit={weightUnit} />
        <FormWeightField control={control} name="maxKg" label={text.upper} unit={weightUnit} />
      </SurfaceCard>
      {storedRange && (
        <>
          <NoticeBanner message={text.restartNotice} />
          <ActionButton label={text.end} variant="outlined" onPress={() => saveRange(null)} />
        </>
      )}
    </ScreenLayout>
  );
}
