import type { DoseEntry, MedicationPlan, MedicineForm } from '@cairnwell/core/entities';
import {
  createDoseFormSchema,
  findNearestPlan,
  findPlanOnDate,
  getDoseForm,
  isSameMedicine,
  listSkippableDates,
  resolveDoseLinks,
  type DoseDetails,
  type DoseFormValues,
} from '@cairnwell/core/medication';
import { parseTypedNumber } from '@cairnwell/core/numbers';
import { createEntryTime, toLocalDate, type EntryTime, type LocalDate } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useNow, useRecords } from '@/data';
import { useEntryDay } from '@/features/common';
import { useServices } from '@/services';

/** The stored dose to edit, or the plan from which a new dose starts. */
export type DoseSubject =
  { dose: DoseEntry; plan?: undefined } | { dose?: undefined; plan: MedicationPlan };

export type DoseFormControl = Control<DoseFormValues, unknown, DoseDetails>;

interface DoseFormState {
  form: UseFormReturn<DoseFormValues, unknown, DoseDetails>;
  doseId: string;
  /** 0 while the typed strength is not a number. */
  doseMg: number;
  medicineForm: MedicineForm;
  /** What would be stored now: the user's choices, or else the proposals. */
  links: Pick<DoseEntry, 'planId' | 'plannedDate' | 'packId'>;
  skippableDates: LocalDate[];
  /** Today's plan, while a new, taken dose of its medicine has another strength. */
  outdatedPlan: MedicationPlan | undefined;
}

function createDefaultValues(
  { dose, plan }: DoseSubject,
  initialEntryTime: EntryTime | null,
): DoseFormValues {
  const { drugName, doseMg } = dose ?? plan;
  return {
    drugName,
    doseMg: String(doseMg),
    entryTime: dose
      ? { timestamp: dose.takenAt, utcOffsetMinutes: dose.utcOffsetMinutes, hasTime: dose.hasTime }
      : initialEntryTime,
    status: dose?.status ?? 'taken',
    skipReason: dose?.skipReason ?? '',
    injectionSite: dose?.injectionSite ?? null,
    note: dose?.note ?? '',
    plannedDate: undefined,
    packId: undefined,
  };
}

export function useDoseForm(subject: DoseSubject): DoseFormState {
  const { dose } = subject;
  const { system } = useServices();
  const now = useNow();
  const { initialEntryTime } = useEntryDay();
  // A new dose has its id from the start, so that a repeated tap does not report it as nearby.
  const [doseId] = useState(() => dose?.id ?? system.createId());
  const form = useForm<DoseFormValues, unknown, DoseDetails>({
    resolver: zodResolver(createDoseFormSchema(Date.now)),
    defaultValues: createDefaultValues(subject, initialEntryTime),
  });
  const { control, getValues, setValue } = form;
  const [drugName, doseText, status, entryTime, plannedDate, packId] = useWatch({
    control,
    name: ['drugName', 'doseMg', 'status', 'entryTime', 'plannedDate', 'packId'],
  });
  const plans = useRecords('medicationPlan').records;
  const doses = useRecords('doseEntry').records.filter(({ id }) => id !== doseId);
  const packs = useRecords('supplyPack').records;

  const { timestamp: takenAt, utcOffsetMinutes } = entryTime ?? createEntryTime(now);
  const doseMg = parseTypedNumber(doseText) ?? 0;
  const { source, createdAt } = dose ?? ({ source: 'app', createdAt: now } as const);
  const draft = { drugName, doseMg, status, takenAt, utcOffsetMinutes, source, createdAt };
  const links = resolveDoseLinks({ plans, doses, packs }, { ...draft, plannedDate, packId }, dose);

  // A new dose follows the plan of its date, also one that arrives by sync, until it is typed over.
  const date = toLocalDate(takenAt, utcOffsetMinutes);
  const datedPlan =
    findPlanOnDate(plans, plannedDate ?? date) ?? (entryTime && findNearestPlan(plans, date));
  const medicine = subject.dose ?? datedPlan ?? subject.plan;
  const previousMedicine = useRef(subject.dose ?? subject.plan);
  useEffect(() => {
    const previous = previousMedicine.current;
    previousMedicine.current = medicine;
    if (dose || getValues('drugName') !== previous.drugName) return;
    setValue('drugName', medicine.drugName);
    if (getValues('doseMg') === String(previous.doseMg))
      setValue('doseMg', String(medicine.doseMg));
  }, [dose, medicine, getValues, setValue]);

  const currentPlan = findPlanOnDate(plans, toLocalDate(now));
  const isPlanOutdated =
    medicine === currentPlan &&
    status === 'taken' &&
    doseMg !== medicine.doseMg &&
    isSameMedicine(drugName, medicine.drugName);
  return {
    form,
    doseId,
    doseMg,
    medicineForm: getDoseForm(
      {
        ...links,
        drugName,
        injectionSite: drugName === dose?.drugName ? dose.injectionSite : null,
      },
      plans,
    ),
    links,
    skippableDates: status === 'skipped' ? listSkippableDates({ plans, doses }, draft) : [],
    outdatedPlan: isPlanOutdated ? currentPlan : undefined,
  };
}
