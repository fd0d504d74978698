import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  compareByCreation,
  type DoseEntry,
  type MedicationPlan,
  type SupplyPack,
} from '../entities';
import { getDoseDate, isSameMedicine, type TreatmentRecords } from '../medication';
import type { RecordVersion } from '../sync';
import { addDays, countDaysBetween, type LocalDate } from '../time';
import { isInferredPeriod, upgradePlans } from './upgradePlans';

const MAX_EARLY_SKIP_DAY_COUNT = 3;

/**
 * Schema version 1 logged a backdated dose under the newest plan. One that precedes a taken dose of
 * an older plan did not move the next dose, and loses its `planId` so that it still does not.
 */
function unlinkBackdatedDoses(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
): DoseEntry[] {
  const lastTakenTimes = plans.map(
    ({ id }) =>
      doses.findLast(({ planId, status }) => planId === id && status === 'taken')?.takenAt,
  );
  return doses.map((dose) => {
    const planIndex = plans.findIndex(({ id }) => id === dose.planId);
    const isBackdated = lastTakenTimes.some(
      (takenAt = -Infinity, index) => index < planIndex && takenAt > dose.takenAt,
    );
    return isBackdated ? { ...dose, planId: null } : dose;
  });
}

/**
 * Gives each skip the date that schema version 1 cancelled for it: the latest dose planned on or
 * before the skip or, when none was outstanding, the one due within a few days.
 */
function assignPlannedDates(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
): DoseEntry[] {
  let previous: { date: LocalDate; planId: string | null; skipDate?: LocalDate } | undefined;
  let lastTaken: typeof previous;
  return doses.map((dose) => {
    const date = getDoseDate(dose);
    const plan =
      plans.find(({ id }) => id === dose.planId) ??
      plans.findLast(({ drugName }) => isSameMedicine(drugName, dose.drugName));
    if (dose.status !== 'skipped') {
      if (plan) previous = lastTaken = { date, planId: dose.planId };
      return dose;
    }
    if (!plan) return { ...dose, plannedDate: date };
    if (previous?.skipDate === date && previous.planId === plan.id)
      return { ...dose, plannedDate: previous.date };

    const { intervalDays, startDate } = plan;
    // Another plan's skip counted only from this plan's `startDate`.
    if (previous?.planId !== plan.id && (previous?.skipDate ?? '') < startDate)
      previous = lastTaken;
    const nextDate = previous ? addDays(previous.date, intervalDays) : startDate;
    const dueDate = previous?.planId !== plan.id && nextDate < startDate ? startDate : nextDate;
    const lateDayCount = countDaysBetween(dueDate, date);
    const marginDayCount = Math.min(intervalDays / 2, MAX_EARLY_SKIP_DAY_COUNT);
    if (-lateDayCount > marginDayCount) {
      const repeatedDate = previous?.skipDate ? previous.date : date;
      const isRepeat = countDaysBetween(repeatedDate, date) <= marginDayCount;
      return { ...dose, plannedDate: isRepeat ? repeatedDate : date };
    }
    const intervalCount = Math.max(0, Math.floor(lateDayCount / intervalDays));
    previous = {
      date: addDays(dueDate, intervalCount * intervalDays),
      planId: plan.id,
      skipDate: date,
    };
    return { ...dose, plannedDate: previous.date };
  });
}

/** A dose came from the newest pack of its medicine that was open by then, until that was empty. */
function assignPackIds(packs: readonly SupplyPack[], doses: readonly DoseEntry[]): DoseEntry[] {
  const usedCounts = new Map<string, number>();
  return doses.map((dose) => {
    const date = getDoseDate(dose);
    const pack = packs.findLast(
      ({ drugName, openedDate }) =>
        openedDate !== null && openedDate <= date && isSameMedicine(drugName, dose.drugName),
    );
    const usedCount = usedCounts.get(pack?.id ?? '') ?? 0;
    if (dose.status !== 'taken' || !pack || usedCount >= pack.doseCount) return dose;
    usedCounts.set(pack.id, usedCount + 1);
    return { ...dose, packId: pack.id };
  });
}

/**
 * Schema version 1 tracked only the newest pack of the medicine of `newestPlan`. A pack's strength
 * stays unknown unless all of its doses agree.
 */
function upgradePacks(
  packs: readonly SupplyPack[],
  doses: readonly DoseEntry[],
  newestPlan: MedicationPlan | undefined,
): SupplyPack[] {
  const trackedPack = packs.findLast(({ drugName }) =>
    isSameMedicine(drugName, newestPlan?.drugName ?? drugName),
  );
  return packs.map((pack) => {
    const packDoses = doses.filter(({ packId }) => packId === pack.id);
    const [doseMg = null, otherDoseMg] = new Set(packDoses.map((dose) => dose.doseMg));
    // The newest pack holds the reorder setting.
    const { reorderLeadDays } = (pack === packs.at(-1) && trackedPack) || pack;
    return {
      ...pack,
      doseMg: otherDoseMg === undefined ? doseMg : null,
      isFinished: pack !== trackedPack,
      reorderLeadDays,
    };
  });
}

/** Like `upgradeTreatmentRecords`, but also returns the unchanged records. */
export function convertRecords(records: TreatmentRecords): RecordVersion[] {
  // A device can have pulled the server's inferred periods before its own upgrade.
  const plans = records.plans
    .filter((plan) => !isInferredPeriod(plan, records))
    .sort(compareByCreation);
  const packs = [...records.packs].sort(compareByCreation);
  const sortedDoses = [...records.doses].sort(
    (first, second) => first.takenAt - second.takenAt || compareByCreation(first, second),
  );
  const doses = assignPackIds(
    packs,
    assignPlannedDates(plans, unlinkBackdatedDoses(plans, sortedDoses)),
  );
  const results = [
    { entity: 'medicationPlan', upgraded: upgradePlans(plans, doses) },
    { entity: 'doseEntry', upgraded: doses },
    { entity: 'supplyPack', upgraded: upgradePacks(packs, doses, plans.at(-1)) },
  ] as const;
  return results.flatMap(({ entity, upgraded }) =>
    upgraded.map((record) => ({ entity, id: record.id, updatedAt: record.updatedAt, record })),
  );
}

/**
 * Converts one user's records from schema version 1, in which a plan was edited in place, a skip
 * named no planned dose and a dose named no pack. Returns the new and the changed records.
 *
 * Invariants: the result depends on `records` alone, so the server and a device agree. A changed
 * record keeps its `updatedAt` and a new one has 0, so any write by the user outranks it.
 */
export function upgradeTreatmentRecords(records: TreatmentRecords): RecordVersion[] {
  const storedById = new Map(
    [...records.plans, ...records.doses, ...records.packs].map((record) => [record.id, record]),
  );
  return convertRecords(records).filter(({ id, record }) => !isEqual(record, storedById.get(id)));
}
