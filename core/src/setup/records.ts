import {
  DEFAULT_PROFILE,
  deriveRecordId,
  type DoseEntry,
  type EntityFields,
  type MedicationPlan,
  type ReminderKind,
  type Tracker,
  type WeightReading,
} from '../entities';
import { createManualReading } from '../measurements';
import { buildDoseFields, changePlan } from '../medication';
import { parseValidProfileDetails, type ProfileDetailsInput } from '../profile';
import { findNewMilestone } from '../progress';
import { listHabitSettings, type HabitSetting } from '../reminders';
import {
  createEntryTime,
  toLocalDate,
  toTimestamp,
  type EntryTime,
  type LocalDate,
  type Timestamp,
} from '../time';
import { createWeightInputSchema, type WeightInput } from '../units';
import { createTreatmentSchema, type SetupAnswers, type SetupStep } from './answers';

/** An unfinished setup. The device stores it, so that it survives a restart. */
export interface SetupDraft {
  step: SetupStep;
  enabledFeatures: Tracker[];
  answers: SetupAnswers;
  details: ProfileDetailsInput;
  reminderKinds: ReminderKind[];
}

/** Ids derive from dates, so two devices that are given the same answers store each record once. */
interface SetupRecords {
  profile: Partial<EntityFields<'profile'>>;
  plans: MedicationPlan[];
  doses: DoseEntry[];
  weights: WeightReading[];
  reminders: HabitSetting[];
}

function createDateOnlyTime(date: LocalDate): EntryTime {
  return { ...createEntryTime(toTimestamp(date, '12:00')), hasTime: false };
}

function createEnvelope(name: string, date: LocalDate): { id: string; updatedAt: Timestamp } {
  return { id: deriveRecordId('setup', name, date), updatedAt: 0 };
}

function buildTreatment(
  { answers, enabledFeatures }: SetupDraft,
  now: Timestamp,
): Pick<SetupRecords, 'plans' | 'doses'> {
  const { data } = createTreatmentSchema().safeParse(answers);
  if (!data || !enabledFeatures.includes('medication')) return { plans: [], doses: [] };
  const { drugName, doseMg, doseDate } = data;
  const entryTime = createDateOnlyTime(doseDate);
  const precedingDoseAt = answers.hasStarted ? entryTime.timestamp : null;
  // Earlier strengths are unknown, so the plan starts with the last dose.
  const plans = changePlan([], { ...data, startDate: doseDate, precedingDoseAt }, now).flatMap(
    (write): MedicationPlan | [] => {
      if (write.type !== 'create') return [];
      const defaults = { endDate: null, endReason: null, splitFromPlanId: null, precedingDoseAt };
      return { ...defaults, ...write.fields, ...createEnvelope('plan', doseDate) };
    },
  );
  if (!answers.hasStarted) return { plans, doses: [] };
  const dose = buildDoseFields(
    { plans, doses: [], packs: [] },
    { drugName, doseMg, entryTime },
    now,
  );
  return { plans, doses: [{ ...dose, ...createEnvelope('dose', doseDate) }] };
}

function buildWeights(
  { answers, details, enabledFeatures }: SetupDraft,
  now: Timestamp,
): WeightReading[] {
  function buildWeight(name: string, input: WeightInput, entryTime: EntryTime): WeightReading[] {
    const value = createWeightInputSchema(details.weightUnit).safeParse(input).data;
    if (value === undefined) return [];
    return [
      {
        originalMeasuredAt: null,
        ...createManualReading('weight', { value, entryTime }),
        hasTime: entryTime.hasTime ?? true,
        ...createEnvelope(name, toLocalDate(entryTime.timestamp)),
      },
    ];
  }

  if (!enabledFeatures.includes('weight')) return [];
  const { weight, startingWeight, progressStartDate } = answers;
  const startingWeights = progressStartDate
    ? buildWeight('startingWeight', startingWeight, createDateOnlyTime(progressStartDate))
    : [];
  return [...startingWeights, ...buildWeight('weight', weight, createEntryTime(now))];
}

/** Uses every valid answer of an enabled tracker, also from a step that was skipped. */
export function buildSetupRecords(draft: SetupDraft, now: Timestamp): SetupRecords {
  const { enabledFeatures, answers, details, reminderKinds } = draft;
  // Before the first dose the date is only that of the starting weight, and must start no treatment week.
  const progressStartDate = answers.hasStarted ? answers.progressStartDate : null;
  const profile = { ...parseValidProfileDetails(details), enabledFeatures, progressStartDate };
  const weights = buildWeights(draft, now);
  // Stones that were earned before setup are not new.
  const milestone = findNewMilestone(weights, { ...DEFAULT_PROFILE, ...profile }, toLocalDate(now));
  return {
    ...buildTreatment(draft, now),
    profile: { ...profile, ...milestone?.dismissal },
    weights,
    reminders: listHabitSettings([], enabledFeatures)
      .filter(({ kind }) => reminderKinds.includes(kind))
      .map((setting) => ({ ...setting, enabled: true })),
  };
}
