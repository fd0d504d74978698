import {
  buildPlanFields,
  createPlanFormSchema,
  createPlanFormValues,
  findCurrentPlan,
  findMedicineByBrand,
  isMedicineChange,
  type PlanFormValues,
  type PlanSettings,
} from '@cairnwell/core/medication';
import type { LocalDate } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { createRecord, patchRecord, useRecords } from '@/data';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { confirmStrength } from '../confirmStrength';

export type PlanFormControl = Control<PlanFormValues, unknown, PlanSettings>;

interface PlanForm {
  control: PlanFormControl;
  drugName: string;
  /** Saving would replace the current plan instead of editing it. */
  isReplacingPlan: boolean;
  /** Fills in what follows from a medicine name. Call it before the name field changes. */
  applyMedicineDefaults: (drugName: string) => void;
  submitForm: () => Promise<void>;
}

export function usePlanForm(today: LocalDate): PlanForm {
  const plans = useRecords('medicationPlan').records;
  const currentPlan = findCurrentPlan(plans, today);
  const { control, formState, getValues, handleSubmit, setValue } = useForm<
    PlanFormValues,
    unknown,
    PlanSettings
  >({
    resolver: zodResolver(createPlanFormSchema()),
    defaultValues: createPlanFormValues(plans, today),
  });
  const { isDirty, isSubmitted, touchedFields } = formState;
  const [drugName, form] = useWatch({ control, name: ['drugName', 'form'] });
  const closeForm = useDiscardGuard(isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  // The last recognised name, because a half-typed one matches no medicine.
  const [previousMedicine, setPreviousMedicine] = useState(() => findMedicineByBrand(drugName));

  function applyMedicineDefaults(nextDrugName: string): void {
    const medicine = findMedicineByBrand(nextDrugName);
    if (medicine && medicine !== previousMedicine) {
      setPreviousMedicine(medicine);
      setValue('form', medicine.form);
      setValue('intervalDays', String(medicine.intervalDays), { shouldValidate: isSubmitted });
      // Strengths are not comparable between medicines.
      if (previousMedicine) setValue('doseMg', '');
    }
    if (currentPlan && currentPlan.startDate < today && !touchedFields.startDate) {
      const isNewPlan = isMedicineChange(currentPlan, {
        drugName: nextDrugName,
        form: getValues('form'),
      });
      setValue('startDate', isNewPlan ? today : currentPlan.startDate);
    }
  }

  async function savePlan(settings: PlanSettings, now: number): Promise<void> {
    if (!(await confirmStrength(settings, currentPlan))) return;
    const change =
      currentPlan && !isMedicineChange(currentPlan, settings)
        ? patchRecord('medicationPlan', currentPlan.id, settings)
        : createRecord('medicationPlan', buildPlanFields(settings, plans, now));
    await saveAndClose([change], { message: medicationText.plan.saved });
  }

  return {
    control,
    drugName,
    isReplacingPlan: currentPlan !== undefined && isMedicineChange(currentPlan, { drugName, form }),
    applyMedicineDefaults,
    submitForm: () => handleSubmit((settings) => savePlan(settings, Date.now()))(),
  };
}
