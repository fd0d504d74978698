import type { DoseEntry, EntityFields, MedicationPlan, MedicineForm } from '../entities';
import { DAY_MS, toLocalDate, toLocalTime, type EntryTime, type Timestamp } from '../time';
import { resolveDoseLinks, type TreatmentRecords } from './doseLinks';
import { findMedicineByBrand, isSameMedicine } from './medicines';
import { findNearestPlan, findPeriodOnDate, listPlanPeriods } from './periods';
import { compareDoses, getDoseDate } from './plannedDates';

/** The fields of a dose that the user chooses. An absent link is proposed. */
export interface DoseDetails
  extends
    Pick<DoseEntry, 'drugName' | 'doseMg' | 'status' | 'skipReason' | 'injectionSite' | 'note'>,
    Partial<Pick<DoseEntry, 'plannedDate' | 'packId'>> {
  entryTime: EntryTime;
}

/** Returns the latest dose before `endTimestamp` that records an injection site. */
export function findLastInjection(
  doses: readonly DoseEntry[],
  endTimestamp: Timestamp = Infinity,
): DoseEntry | undefined {
  return doses
    .filter(({ injectionSite, takenAt }) => injectionSite !== null && takenAt < endTimestamp)
    .sort(compareDoses)
    .at(-1);
}

/** A file may also hold medicines that are no part of the treatment. */
function isTakenInTreatment(plan: MedicationPlan, dose: DoseEntry): boolean {
  return (
    dose.status === 'taken' &&
    (dose.source !== 'import' || isSameMedicine(dose.drugName, plan.drugName))
  );
}

function isWithinHalfInterval(gapMs: number, intervalDays: number): boolean {
  return gapMs < (intervalDays * DAY_MS) / 2;
}

/** Returns the taken dose nearest to `takenAt`, on either side, within half that day's interval. */
export function findNearbyDose(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  takenAt: Timestamp,
): DoseEntry | undefined {
  const plan = findNearestPlan(plans, toLocalDate(takenAt));
  if (!plan) return undefined;
  const getGapMs = (dose: DoseEntry): number => Math.abs(dose.takenAt - takenAt);
  return doses
    .filter(
      (dose) =>
        isWithinHalfInterval(getGapMs(dose), plan.intervalDays) && isTakenInTreatment(plan, dose),
    )
    .sort((first, second) => getGapMs(first) - getGapMs(second))[0];
}

/**
 * Returns the ids of doses taken within half an interval of another, as happens when two devices
 * each log one before they sync. A pair is judged by the shorter interval of its own dates' plans.
 */
export function findDoubleDoseIds(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
): Set<string> {
  const periods = listPlanPeriods(plans);
  const takenDoses = doses
    .flatMap((dose) => {
      const plan = findPeriodOnDate(periods, getDoseDate(dose))?.plan;
      if (!plan || !isTakenInTreatment(plan, dose)) return [];
      return { id: dose.id, takenAt: dose.takenAt, intervalDays: plan.intervalDays };
    })
    .sort((first, second) => first.takenAt - second.takenAt);
  return new Set(
    takenDoses.flatMap((dose, index) => {
      const previous = takenDoses[index - 1];
      if (!previous) return [];
      const intervalDays = Math.min(previous.intervalDays, dose.intervalDays);
      return isWithinHalfInterval(dose.takenAt - previous.takenAt, intervalDays)
        ? [previous.id, dose.id]
        : [];
    }),
  );
}

/** The form of a dose without a plan comes from its brand. */
export function getDoseForm(
  dose: Pick<DoseEntry, 'drugName' | 'planId' | 'injectionSite'>,
  plans: readonly MedicationPlan[],
): MedicineForm {
  if (dose.injectionSite) return 'injection';
  const plan = plans.find(({ id }) => id === dose.planId);
  return (plan ?? findMedicineByBrand(dose.drugName))?.form ?? 'injection';
}

type DetailFields = Omit<DoseDetails, 'entryTime'> &
  Pick<DoseEntry, 'takenAt' | 'utcOffsetMinutes'>;

function buildDetailFields(details: DoseDetails): DetailFields {
  const { drugName, doseMg, status, note, plannedDate, packId, entryTime } = details;
  return {
    drugName,
    doseMg,
    status,
    note,
    plannedDate,
    packId,
    takenAt: entryTime.timestamp,
    utcOffsetMinutes: entryTime.utcOffsetMinutes,
    skipReason: status === 'skipped' ? details.skipReason : null,
    injectionSite: status === 'taken' ? details.injectionSite : null,
  };
}

/** Copies the medicine into the dose, so that later changes to a plan leave it as it was logged. */
export function buildDoseFields(
  records: TreatmentRecords,
  details: Partial<DoseDetails> &
    Pick<DoseDetails, 'drugName' | 'doseMg' | 'entryTime'> & { source?: 'app' | 'watch' },
  now: Timestamp,
): Required<EntityFields<'doseEntry'>> {
  const defaults = { status: 'taken', skipReason: null, injectionSite: null, note: null } as const;
  const draft = {
    ...buildDetailFields({ ...defaults, ...details }),
    hasTime: details.entryTime.hasTime ?? true,
    source: details.source ?? 'app',
    importBatchId: null,
    createdAt: now,
  };
  return { ...draft, ...resolveDoseLinks(records, draft) };
}

/** A dose without a time gains one only when the edit changes its time of day. `records` omit it. */
export function buildDosePatch(
  records: TreatmentRecords,
  dose: DoseEntry,
  details: DoseDetails,
): Partial<EntityFields<'doseEntry'>> {
  const fields = buildDetailFields(details);
  const hasTimeChanged =
    toLocalTime(fields.takenAt, fields.utcOffsetMinutes) !==
    toLocalTime(dose.takenAt, dose.utcOffsetMinutes);
  return {
    ...fields,
    ...resolveDoseLinks(records, { ...dose, ...fields }, dose),
    hasTime: dose.hasTime || hasTimeChanged,
  };
}
