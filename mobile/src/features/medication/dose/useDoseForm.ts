import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import {
  buildDoseFields,
  buildDosePatch,
  createDoseFormSchema,
  type DoseDetails,
  type DoseFormValues,
  type DoseSchedule,
} from '@cairnwell/core/medication';
import { parseTypedNumber } from '@cairnwell/core/numbers';
import type { Timestamp } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import {
  createRecord,
  deleteRecord,
  patchRecord,
  readTreatmentRecords,
  useActiveSession,
} from '@/data';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { useServices } from '@/services';
import { confirmStrength } from '../confirmStrength';
import { useNearbyDoseCheck } from './useNearbyDoseCheck';

const text = medicationText.dose;

/** The stored dose to edit, or the schedule for which a new dose is logged. */
export type DoseSubject =
  { dose: DoseEntry; schedule?: undefined } | { dose?: undefined; schedule: DoseSchedule };

export type DoseFormControl = Control<DoseFormValues, unknown, DoseDetails>;

interface DoseFormState {
  control: DoseFormControl;
  doseId: string;
  drugName: string;
  status: DoseEntry['status'];
  isLoading: boolean;
  /** Present while a new, taken dose has another strength than its plan. */
  planUpdate?: { value: boolean; onChange: (isRequested: boolean) => void };
  changeStatus: (status: DoseEntry['status']) => void;
  submitForm: () => Promise<void>;
  removeDose: () => Promise<boolean>;
}

export function useDoseForm(
  { dose, schedule }: DoseSubject,
  plan: MedicationPlan | undefined,
): DoseFormState {
  const { system } = useServices();
  // A new dose has its id from the start, so that a repeated tap does not report it as nearby.
  const [doseId] = useState(() => dose?.id ?? system.createId());
  const { store } = useActiveSession();
  const medicine = dose ? dose : schedule.plan;
  const { control, formState, getFieldState, handleSubmit, setValue } = useForm<
    DoseFormValues,
    unknown,
    DoseDetails
  >({
    resolver: zodResolver(createDoseFormSchema(Date.now)),
    defaultValues: {
      doseMg: String(medicine.doseMg),
      entryTime: dose
        ? {
            timestamp: dose.takenAt,
            utcOffsetMinutes: dose.utcOffsetMinutes,
            hasTime: dose.hasTime,
          }
        : null,
      status: dose?.status ?? 'taken',
      skipReason: dose?.skipReason ?? '',
      injectionSite: dose?.injectionSite ?? null,
    },
  });
  const [status, entryTime, doseText] = useWatch({
    control,
    name: ['status', 'entryTime', 'doseMg'],
  });
  const [isPlanUpdateRequested, setIsPlanUpdateRequested] = useState(false);
  const canUpdatePlan =
    !dose && status === 'taken' && parseTypedNumber(doseText) !== medicine.doseMg;
  const { isLoading, confirmDoseTime } = useNearbyDoseCheck(plan, doseId, entryTime);
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  // A reminder opens this form before the first sync, which may change the plan's strength.
  const defaultDoseMg = medicine.doseMg;
  useEffect(() => {
    if (!getFieldState('doseMg').isDirty) setValue('doseMg', String(defaultDoseMg));
  }, [defaultDoseMg, getFieldState, setValue]);

  async function saveDose(details: DoseDetails, now: Timestamp): Promise<void> {
    const { timestamp } = details.entryTime;
    const isTimeAccepted =
      details.status === 'skipped' || (dose?.status === 'taken' && dose.takenAt === timestamp);
    if (!(await confirmStrength({ drugName: medicine.drugName, doseMg: details.doseMg }, medicine)))
      return;
    if (!isTimeAccepted && !(await confirmDoseTime(timestamp))) return;
    const records = await readTreatmentRecords(store);
    const change = dose
      ? patchRecord('doseEntry', doseId, buildDosePatch(records, dose, details))
      : createRecord(
          'doseEntry',
          buildDoseFields(records, { ...details, drugName: medicine.drugName }, now),
          doseId,
        );
    if (schedule && canUpdatePlan && isPlanUpdateRequested) {
      const planChange = patchRecord('medicationPlan', schedule.plan.id, {
        doseMg: details.doseMg,
      });
      await saveAndClose([planChange, change], { message: text.savedWithPlan });
    } else {
      await saveAndClose([change], {
        message: dose ? text.updated : text.savedMessages[details.status],
      });
    }
  }

  return {
    control,
    doseId,
    drugName: medicine.drugName,
    status,
    isLoading,
    planUpdate: canUpdatePlan
      ? { value: isPlanUpdateRequested, onChange: setIsPlanUpdateRequested }
      : undefined,
    changeStatus: (nextStatus) =>
      setValue('status', nextStatus, { shouldDirty: dose !== undefined }),
    submitForm: () => handleSubmit((details) => saveDose(details, Date.now()))(),
    removeDose: () => saveAndClose([deleteRecord('doseEntry', doseId)], { message: text.removed }),
  };
}
