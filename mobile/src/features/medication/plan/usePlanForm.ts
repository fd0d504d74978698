import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import {
  changePlan,
  correctPlan,
  createCorrectionFormValues,
  createPlanFormSchema,
  createPlanFormValues,
  findMedicineByBrand,
  findNearestPlan,
  isMedicineChange,
  listMisnamedPacks,
  removePlan,
  type PlanFormOutput,
  type PlanFormValues,
  type PlanPeriod,
  type PlanWrite,
} from '@cairnwell/core/medication';
import type { LocalDate, Timestamp } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { patchRecord, useRecords } from '@/data';
import { requestConfirmation } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { confirmStrength } from '../confirmStrength';
import { toPlanChanges } from '../planChanges';

const text = medicationText.plan;

export type PlanFormControl = Control<PlanFormValues, unknown, PlanFormOutput>;

export interface PlanFormSources {
  plans: readonly MedicationPlan[];
  doses: readonly DoseEntry[];
  /** The period to correct in place. Without it, the form applies a change from a date. */
  correctedPeriod: PlanPeriod | undefined;
  today: LocalDate;
}

interface PlanFormState {
  control: PlanFormControl;
  drugName: string;
  /** Saving would start a different medicine. */
  isReplacingPlan: boolean;
  /** Fills in what follows from a medicine name. Call it before the name field changes. */
  applyMedicineDefaults: (drugName: string) => void;
  setStartDate: (date: LocalDate | null) => void;
  submitForm: () => Promise<void>;
  removePeriod: (planId: string) => Promise<boolean>;
}

export function usePlanForm({
  plans,
  doses,
  correctedPeriod,
  today,
}: PlanFormSources): PlanFormState {
  const packs = useRecords('supplyPack').records;
  const storedPlan = correctedPeriod?.plan ?? findNearestPlan(plans, today);
  const { control, formState, getValues, handleSubmit, setValue } = useForm<
    PlanFormValues,
    unknown,
    PlanFormOutput
  >({
    resolver: zodResolver(createPlanFormSchema(plans, correctedPeriod?.plan.id)),
    defaultValues: correctedPeriod
      ? createCorrectionFormValues(correctedPeriod)
      : createPlanFormValues(plans, doses, today),
  });
  const { isDirty, isSubmitted, touchedFields } = formState;
  const [drugName, form] = useWatch({ control, name: ['drugName', 'form'] });
  const closeForm = useDiscardGuard(isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  // The last recognised name, because a half-typed one matches no medicine.
  const [previousMedicine, setPreviousMedicine] = useState(() => findMedicineByBrand(drugName));
  const replacedPlan = correctedPeriod ? undefined : storedPlan;

  function applyMedicineDefaults(nextDrugName: string): void {
    const medicine = findMedicineByBrand(nextDrugName);
    if (medicine && medicine !== previousMedicine && !correctedPeriod) {
      setPreviousMedicine(medicine);
      setValue('form', medicine.form);
      setValue('intervalDays', String(medicine.intervalDays), { shouldValidate: isSubmitted });
      // Strengths are not comparable between medicines.
      if (previousMedicine) setValue('doseMg', '');
    }
    if (replacedPlan && !touchedFields.startDate) {
      const nextMedicine = { drugName: nextDrugName, form: getValues('form') };
      setValue('startDate', isMedicineChange(replacedPlan, nextMedicine) ? null : today);
    }
  }

  function listWrites({ endDate, ...values }: PlanFormOutput, now: Timestamp): PlanWrite[] {
    const precedingDoseAt = doses.findLast(({ status }) => status === 'taken')?.takenAt ?? null;
    const settings = { ...values, precedingDoseAt };
    if (!correctedPeriod) return changePlan(plans, settings, now);
    return correctPlan(plans, correctedPeriod.plan.id, {
      ...settings,
      ...(endDate && { endDate }),
    });
  }

  async function savePlan(values: PlanFormOutput, now: Timestamp): Promise<void> {
    if (!(await confirmStrength(values, storedPlan))) return;
    const writes = listWrites(values, now);
    const isReplacingHistory = writes.some(({ type }) => type === 'delete');
    if (isReplacingHistory && !(await requestConfirmation(text.replaceHistory))) return;
    const misnamedPacks = correctedPeriod
      ? listMisnamedPacks(plans, packs, correctedPeriod.plan, values.drugName)
      : [];
    const packChanges = misnamedPacks.map(({ id }) =>
      patchRecord('supplyPack', id, { drugName: values.drugName }),
    );
    await saveAndClose([...toPlanChanges(writes), ...packChanges], { message: text.saved });
  }

  return {
    control,
    drugName,
    isReplacingPlan:
      replacedPlan !== undefined && isMedicineChange(replacedPlan, { drugName, form }),
    applyMedicineDefaults,
    setStartDate: (date) => setValue('startDate', date, { shouldValidate: isSubmitted }),
    submitForm: () => handleSubmit((values) => savePlan(values, Date.now()))(),
    removePeriod: (planId) =>
      saveAndClose(toPlanChanges(removePlan(plans, planId)), { message: text.removed }),
  };
}
