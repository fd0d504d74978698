import type { DoseEntry, EntityFields, MedicationPlan, MedicineForm } from '../entities';
import {
  DAY_MS,
  toLocalDate,
  toLocalTime,
  type EntryTime,
  type LocalDate,
  type Timestamp,
} from '../time';
import { findMedicineByBrand, isSameMedicine } from './medicines';

/** The fields of a dose that the user chooses. */
export interface DoseDetails extends Pick<
  DoseEntry,
  'doseMg' | 'status' | 'skipReason' | 'injectionSite'
> {
  entryTime: EntryTime;
}

export function getDoseDate(dose: DoseEntry): LocalDate {
  return toLocalDate(dose.takenAt, dose.utcOffsetMinutes);
}

/** True for a dose logged under any plan, and for an imported dose of the plan's medicine. */
export function isScheduleRelevant(plan: MedicationPlan, dose: DoseEntry): boolean {
  return dose.source !== 'import' || isSameMedicine(dose.drugName, plan.drugName);
}

function findLatestDose(
  doses: readonly DoseEntry[],
  isMatch: (dose: DoseEntry) => boolean,
): DoseEntry | undefined {
  // From the right, `isMatch` runs about once for the store's ascending order.
  return doses.reduceRight<DoseEntry | undefined>(
    (latest, dose) => ((!latest || dose.takenAt > latest.takenAt) && isMatch(dose) ? dose : latest),
    undefined,
  );
}

/** Returns the dose from which the schedule counts. No older dose affects the schedule. */
export function findLastTakenDose(
  plan: MedicationPlan,
  doses: readonly DoseEntry[],
): DoseEntry | undefined {
  return findLatestDose(doses, (dose) => dose.status === 'taken' && isScheduleRelevant(plan, dose));
}

/** Returns the latest dose before `endTimestamp` that records an injection site. */
export function findLastInjection(
  doses: readonly DoseEntry[],
  endTimestamp: Timestamp = Infinity,
): DoseEntry | undefined {
  return findLatestDose(
    doses,
    (dose) => dose.injectionSite !== null && dose.takenAt < endTimestamp,
  );
}

function isWithinHalfInterval(gapMs: number, intervalDays: number): boolean {
  return gapMs < (intervalDays * DAY_MS) / 2;
}

/** Returns the taken dose nearest to `takenAt`, on either side, within half the plan's interval. */
export function findNearbyDose(
  plan: MedicationPlan,
  doses: readonly DoseEntry[],
  takenAt: Timestamp,
): DoseEntry | undefined {
  const getGapMs = (dose: DoseEntry): number => Math.abs(dose.takenAt - takenAt);
  return doses
    .filter(
      (dose) =>
        dose.status === 'taken' &&
        isWithinHalfInterval(getGapMs(dose), plan.intervalDays) &&
        isScheduleRelevant(plan, dose),
    )
    .sort((first, second) => getGapMs(first) - getGapMs(second))[0];
}

/**
 * Returns the ids of logged doses taken within half an interval of another, as happens when two
 * devices each log one before they sync. A pair is judged by the shorter interval of its own plans.
 */
export function findDoubleDoseIds(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
): Set<string> {
  const intervalsByPlanId = new Map<string | null, number>(
    plans.map((plan) => [plan.id, plan.intervalDays]),
  );
  const loggedDoses = doses
    .flatMap(({ id, planId, status, takenAt }) => {
      const intervalDays = intervalsByPlanId.get(planId);
      return status === 'taken' && intervalDays ? { id, takenAt, intervalDays } : [];
    })
    .sort((first, second) => first.takenAt - second.takenAt);
  return new Set(
    loggedDoses.flatMap((dose, index) => {
      const previous = loggedDoses[index - 1];
      if (!previous) return [];
      const intervalDays = Math.min(previous.intervalDays, dose.intervalDays);
      return isWithinHalfInterval(dose.takenAt - previous.takenAt, intervalDays)
        ? [previous.id, dose.id]
        : [];
    }),
  );
}

/** An imported dose has no plan, so its form comes from its brand. */
export function getDoseForm(dose: DoseEntry, plans: readonly MedicationPlan[]): MedicineForm {
  if (dose.injectionSite) return 'injection';
  const plan = plans.find(({ id }) => id === dose.planId);
  return (plan ?? findMedicineByBrand(dose.drugName))?.form ?? 'injection';
}

type DetailFields = Omit<DoseDetails, 'entryTime'> &
  Pick<DoseEntry, 'takenAt' | 'utcOffsetMinutes'>;

function buildDetailFields({
  entryTime,
  doseMg,
  status,
  skipReason,
  injectionSite,
}: DoseDetails): DetailFields {
  return {
    doseMg,
    status,
    takenAt: entryTime.timestamp,
    utcOffsetMinutes: entryTime.utcOffsetMinutes,
    skipReason: status === 'skipped' ? skipReason : null,
    injectionSite: status === 'taken' ? injectionSite : null,
  };
}

/** Copies the medicine into the dose, so that later changes to `plan` leave it as it was logged. */
export function buildDoseFields(
  plan: MedicationPlan,
  details: Partial<DoseDetails> & { entryTime: EntryTime; source?: 'app' | 'watch' },
  now: Timestamp,
): EntityFields<'doseEntry'> {
  return {
    ...buildDetailFields({
      doseMg: plan.doseMg,
      status: 'taken',
      skipReason: null,
      injectionSite: null,
      ...details,
    }),
    planId: plan.id,
    drugName: plan.drugName,
    hasTime: true,
    source: details.source ?? 'app',
    importBatchId: null,
    createdAt: now,
  };
}

/** A dose without a time gains one only when the edit changes its time of day. */
export function buildDosePatch(
  dose: DoseEntry,
  details: DoseDetails,
): Partial<EntityFields<'doseEntry'>> {
  const fields = buildDetailFields(details);
  const hasTimeChanged =
    toLocalTime(fields.takenAt, fields.utcOffsetMinutes) !==
    toLocalTime(dose.takenAt, dose.utcOffsetMinutes);
  return { ...fields, hasTime: dose.hasTime || hasTimeChanged };
}
