import type { DoseEntry, MedicationPlan, SupplyPack } from '../entities';
import { calculateSchedule, type DoseSchedule } from '../medication';
import { calculateSupply } from '../supply';
import { addDays, toLocalDate, toTimestamp, type LocalDate, type Timestamp } from '../time';

const REORDER_TIME = '10:00';

export function getReorderTime(date: LocalDate): Timestamp {
  return toTimestamp(date, REORDER_TIME);
}

/** Returns the first date whose notification time is after `timestamp`. */
function getNextReorderDate(timestamp: Timestamp): LocalDate {
  const date = toLocalDate(timestamp);
  return getReorderTime(date) > timestamp ? date : addDays(date, 1);
}

/**
 * Returns the date of the reorder notification. Early or backdated doses can move the pack's
 * `reorderDate` from the future into the past; the notification then follows those doses instead
 * of being dropped.
 */
export function calculateReorderReminderDate(
  pack: SupplyPack,
  doses: readonly DoseEntry[],
  schedule: DoseSchedule,
  plans: readonly MedicationPlan[],
): LocalDate | null {
  const { reorderDate } = calculateSupply(pack, doses, schedule);
  if (!reorderDate || doses.length === 0) return reorderDate;
  const nextDate = getNextReorderDate(Math.max(...doses.map(({ createdAt }) => createdAt)));
  if (reorderDate >= nextDate) return reorderDate;

  const previousReorderTime = getReorderTime(addDays(nextDate, -1));
  const olderDoses = doses.filter(({ createdAt }) => createdAt < previousReorderTime);
  const previousSchedule = calculateSchedule(plans, olderDoses, nextDate);
  const previousDate =
    previousSchedule && calculateSupply(pack, olderDoses, previousSchedule).reorderDate;
  return previousDate && previousDate >= nextDate ? nextDate : reorderDate;
}
