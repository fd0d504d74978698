import { calculateSchedule, type DoseSchedule, type TreatmentRecords } from '../medication';
import { findShortfall, listStock } from '../supply';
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
 * Returns the date of the reorder notification. Early or backdated doses can move the stock's
 * `reorderDate` from the future into the past; the notification then follows those doses instead
 * of being dropped.
 */
export function calculateReorderReminderDate(
  { plans, doses, packs }: TreatmentRecords,
  schedule: DoseSchedule,
  today: LocalDate,
): LocalDate | null {
  const reorderDate = findShortfall(listStock(packs, doses), schedule, today)?.reorderDate ?? null;
  if (!reorderDate || doses.length === 0) return reorderDate;
  const nextDate = getNextReorderDate(Math.max(...doses.map(({ createdAt }) => createdAt)));
  if (reorderDate >= nextDate) return reorderDate;

  const previousDay = addDays(nextDate, -1);
  const olderDoses = doses.filter(({ createdAt }) => createdAt < getReorderTime(previousDay));
  const previousSchedule = calculateSchedule(plans, olderDoses, previousDay);
  const previousDate =
    previousSchedule &&
    findShortfall(listStock(packs, olderDoses), previousSchedule, previousDay)?.reorderDate;
  return previousDate && previousDate >= nextDate ? nextDate : reorderDate;
}
