import { minBy } from 'es-toolkit/array/minBy';
import {
  compareByCreation,
  INTERVAL_DAYS_RANGE,
  type DoseEntry,
  type MedicationPlan,
  type SupplyPack,
} from '../entities';
import { addDays, countDaysBetween, MINUTE_MS, type LocalDate } from '../time';
import { isSameMedicine } from './medicines';
import { countPackDoses, isPackSuitable, isPastUseBy } from './packUse';
import { findNearestPlan, findPlanOnDate } from './periods';
import { getDoseDate, getLaterDate, listPlannedDates } from './plannedDates';
import { listRemainingCourses, MAX_ADVANCE_SKIP_DAY_COUNT } from './schedule';

export interface TreatmentRecords {
  plans: readonly MedicationPlan[];
  doses: readonly DoseEntry[];
  packs: readonly SupplyPack[];
}

export type DoseLinks = Pick<DoseEntry, 'planId' | 'plannedDate' | 'packId'>;
export type DoseDraft = Pick<
  DoseEntry,
  'drugName' | 'doseMg' | 'takenAt' | 'utcOffsetMinutes' | 'status' | 'source' | 'createdAt'
>;

/** Lists, in ascending order, the planned dates that a skip logged as `draft` can name. */
export function listSkippableDates(
  { plans, doses }: Omit<TreatmentRecords, 'packs'>,
  draft: DoseDraft,
): LocalDate[] {
  const date = getDoseDate(draft);
  const earlierDoses = doses.filter(({ takenAt }) => takenAt <= draft.takenAt);
  return listRemainingCourses(plans, earlierDoses, date).flatMap(({ course, nextDate }) =>
    nextDate && isSameMedicine(course[0].plan.drugName, draft.drugName)
      ? listPlannedDates(course, nextDate, {
          startDate: addDays(date, -INTERVAL_DAYS_RANGE.max),
          endDate: getLaterDate(nextDate, addDays(date, MAX_ADVANCE_SKIP_DAY_COUNT)),
        })
      : [],
  );
}

/**
 * A skip that was given a date, by the user or by a file, names the dose planned nearest to it. One
 * logged now names the dose that was missed before today if there is one, and otherwise the next.
 * If a nearer dose is already skipped, it repeats that skip, so that no later dose is cancelled unasked.
 */
function proposePlannedDate(
  records: TreatmentRecords,
  draft: DoseDraft,
  intervalDays: number,
): LocalDate {
  const date = getDoseDate(draft);
  const dates = listSkippableDates(records, draft);
  const missedDate = dates.findLast((plannedDate) => plannedDate < date);
  if (draft.source === 'import' || draft.createdAt - draft.takenAt > MINUTE_MS) {
    const nearestDate = dates.find(
      (plannedDate) => Math.abs(countDaysBetween(plannedDate, date)) <= intervalDays / 2,
    );
    return nearestDate ?? date;
  }
  const skippedDates = new Set(
    records.doses
      .filter(({ drugName }) => isSameMedicine(drugName, draft.drugName))
      .map(({ plannedDate }) => plannedDate),
  );
  const candidates = dates.filter((plannedDate) => plannedDate >= (missedDate ?? date));
  const nextDate = candidates.find((plannedDate) => !skippedDates.has(plannedDate)) ?? date;
  if (nextDate <= date) return nextDate;
  const getDistance = (plannedDate: LocalDate): number =>
    Math.abs(countDaysBetween(plannedDate, date));
  return minBy(candidates, getDistance) ?? nextDate;
}

/**
 * The oldest open pack of that strength with a dose left, preferring one that is in date. It is
 * often recorded after its first dose.
 */
function proposePackId(
  { packs, doses }: TreatmentRecords,
  draft: DoseDraft,
  intervalDays: number,
): string | null {
  const date = getDoseDate(draft);
  const latestOpenedDate = addDays(date, intervalDays - 1);
  const candidates = packs.filter(
    (pack) =>
      !pack.isFinished &&
      pack.openedDate !== null &&
      pack.openedDate <= latestOpenedDate &&
      isPackSuitable(pack, draft) &&
      countPackDoses(pack, doses) < pack.doseCount,
  );
  candidates.sort(compareByCreation);
  return (candidates.find((pack) => !isPastUseBy(pack, date)) ?? candidates[0])?.id ?? null;
}

/**
 * Proposes the plan, the planned date and the pack of `draft`, which `records.doses` must not
 * contain. They are stored with the dose, and never inferred again.
 */
export function proposeDoseLinks(records: TreatmentRecords, draft: DoseDraft): DoseLinks {
  const findPlan = draft.source === 'import' ? findPlanOnDate : findNearestPlan;
  const plan = findPlan(
    records.plans.filter(({ drugName }) => isSameMedicine(drugName, draft.drugName)),
    getDoseDate(draft),
  );
  const intervalDays = plan?.intervalDays ?? 1;
  const isSkipped = draft.status === 'skipped';
  return {
    planId: plan?.id ?? null,
    plannedDate: isSkipped ? proposePlannedDate(records, draft, intervalDays) : null,
    packId: isSkipped ? null : proposePackId(records, draft, intervalDays),
  };
}

/**
 * Returns the links to store with `draft`: those that the user chose, and otherwise the proposed
 * ones. An edit keeps the links of `storedDose` unless it changes what they depend on.
 */
export function resolveDoseLinks(
  records: TreatmentRecords,
  draft: DoseDraft & Partial<Omit<DoseLinks, 'planId'>>,
  storedDose?: DoseEntry,
): DoseLinks {
  const proposal = proposeDoseLinks(records, draft);
  const isKept = storedDose?.status === draft.status && storedDose.drugName === draft.drugName;
  const { planId, plannedDate } =
    isKept && storedDose.takenAt === draft.takenAt ? storedDose : proposal;
  const { packId } = isKept && storedDose.doseMg === draft.doseMg ? storedDose : proposal;
  const isSkipped = draft.status === 'skipped';
  return {
    // A dose keeps its first name after the plan's is corrected, and then matches no plan by name.
    planId: planId ?? (storedDose?.drugName === draft.drugName ? storedDose.planId : null),
    plannedDate: isSkipped ? (draft.plannedDate ?? plannedDate ?? proposal.plannedDate) : null,
    packId: isSkipped || draft.packId === null ? null : (draft.packId ?? packId),
  };
}
