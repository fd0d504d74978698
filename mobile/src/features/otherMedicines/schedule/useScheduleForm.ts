import {
  changeSchedule,
  createScheduleFormSchema,
  createScheduleFormValues,
  listOtherMedicines,
  type OtherMedicine,
  type ScheduleFormValues,
  type ScheduleSettings,
} from '@cairnwell/core/otherMedicines';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useActiveSession, useRecords, useToday } from '@/data';
import { requestConfirmation } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { otherMedicinesText } from '@/i18n/otherMedicines';

const text = otherMedicinesText.form;

export type ScheduleFormControl = Control<ScheduleFormValues, unknown, ScheduleSettings>;

export function useScheduleForm(medicine: OtherMedicine | undefined): {
  control: ScheduleFormControl;
  submitForm: () => Promise<void>;
} {
  const { store } = useActiveSession();
  const { records: schedules } = useRecords('medicineSchedule');
  const [medicineId] = useState(() => medicine?.id ?? store.options.createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createScheduleFormSchema(medicineId)),
    defaultValues: createScheduleFormValues(medicine?.periods.at(-1), useToday()),
  });
  const saveAndClose = useSaveChanges({ onSaved: useDiscardGuard(formState.isDirty) });

  async function saveSchedule(settings: ScheduleSettings): Promise<void> {
    const { name, startDate } = settings;
    const isListed = listOtherMedicines(schedules, startDate).some(
      ({ id, schedule, status }) =>
        id !== medicineId &&
        status !== 'stopped' &&
        schedule.name.toLowerCase() === name.toLowerCase(),
    );
    const confirmation = { title: text.formatDuplicateTitle(name), ...text.duplicate };
    if (!medicine && isListed && !(await requestConfirmation(confirmation))) return;
    await saveAndClose(changeSchedule(medicine?.periods ?? [], settings, Date.now()), {
      message: text.saved,
    });
  }

  return { control, submitForm: () => handleSubmit(saveSchedule)() };
}
