import type { DoseEntry, SupplyPack } from '../entities';
import { calculateSchedule, type DoseSchedule } from '../medication';
import { calculateSupply } from '../supply';
import { addDays, toLocalDate, toTimestamp, type LocalDate, type Timestamp } from '../time';

const REORDER_TIME = '10:00';

export function getReorderTime(date: LocalDate): Timestamp {
  return toTimestamp(date, REORDER_TIME);
}

/**
 * Returns the date of the reorder notification. An early dose can move the pack's `reorderDate`
 * from the future into the past; the notification then follows that dose instead of being dropped.
 */
export function calculateReorderReminderDate(
  pack: SupplyPack,
  doses: readonly DoseEntry[],
  schedule: DoseSchedule,
): LocalDate | null {
  const { reorderDate } = calculateSupply(pack, doses, schedule);
  const [newestDose, ...olderDoses] = [...doses].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  if (!reorderDate || !newestDose) return reorderDate;

  const wasPending = (date: LocalDate | null): boolean =>
    date !== null && getReorderTime(date) > newestDose.createdAt;
  const previousSupply = calculateSupply(
    pack,
    olderDoses,
    calculateSchedule(schedule.plan, olderDoses),
  );
  if (wasPending(reorderDate) || !wasPending(previousSupply.reorderDate)) return reorderDate;
  const loggedDate = toLocalDate(newestDose.createdAt);
  return wasPending(loggedDate) ? loggedDate : addDays(loggedDate, 1);
}
