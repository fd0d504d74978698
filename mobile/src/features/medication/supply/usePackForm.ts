import type { MedicationPlan } from '@cairnwell/core/entities';
import {
  createPackFormSchema,
  createPackFormValues,
  listMedicinePacks,
  type PackFormValues,
  type PackSettings,
} from '@cairnwell/core/supply';
import type { LocalDate, Timestamp } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { createRecord, deleteRecord, patchRecord, useRecords } from '@/data';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { supplyText } from '@/i18n/supply';

interface PackFormState {
  control: Control<PackFormValues, unknown, PackSettings>;
  isEditing: boolean;
  clearUseByDate: () => void;
  submitForm: () => Promise<unknown>;
  /** Removes every pack of the medicine, so that a finished one does not become current again. */
  stopTracking: () => Promise<boolean>;
}

export function usePackForm(plan: MedicationPlan, today: LocalDate): PackFormState {
  const packs = listMedicinePacks(useRecords('supplyPack').records, plan.drugName);
  // Fixed at opening, so that the values are not saved to a newer pack that arrives by sync.
  const [pack] = useState(packs.at(-1));
  const { control, formState, handleSubmit, setValue } = useForm<
    PackFormValues,
    unknown,
    PackSettings
  >({
    resolver: zodResolver(createPackFormSchema()),
    defaultValues: createPackFormValues(plan, pack, today),
  });
  const { isDirty, isSubmitted } = formState;
  const closeForm = useDiscardGuard(isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  function savePack(settings: PackSettings, now: Timestamp): Promise<boolean> {
    const change = pack
      ? patchRecord('supplyPack', pack.id, settings)
      : createRecord('supplyPack', { ...settings, drugName: plan.drugName, createdAt: now });
    return saveAndClose([change], { message: supplyText.saved });
  }

  return {
    control,
    isEditing: pack !== undefined,
    clearUseByDate: () =>
      setValue('useByDate', null, { shouldDirty: true, shouldValidate: isSubmitted }),
    submitForm: () => handleSubmit((settings) => savePack(settings, Date.now()))(),
    stopTracking: () =>
      saveAndClose(
        packs.map(({ id }) => deleteRecord('supplyPack', id)),
        { message: supplyText.stopped },
      ),
  };
}
