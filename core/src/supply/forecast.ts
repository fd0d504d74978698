import { sumBy } from 'es-toolkit/math/sumBy';
import type { MedicationPlan, SupplyPack } from '../entities';
import { getLaterDate, listUpcomingDoses, type DoseSchedule } from '../medication';
import { getLastUsableDate, isPackSuitable, isPastUseBy } from '../medication/packUse';
import { addDays, toLocalDate, toTimestamp, type LocalDate } from '../time';
import { findNewestPack, isSupplyTracked, type StockItem } from './packs';

export interface Shortfall {
  /** Date and plan of the first planned dose that no pack covers. */
  date: LocalDate;
  plan: MedicationPlan;
  /** Null when the user wants no reminder. */
  reorderDate: LocalDate | null;
  /** Whether an unopened pack covers any dose before `date`. */
  usesSpares: boolean;
}

export function getReorderLeadDays(packs: readonly SupplyPack[]): number | null {
  return isSupplyTracked(packs) ? (findNewestPack(packs)?.reorderLeadDays ?? null) : null;
}

/**
 * Takes each planned dose from the first pack of its strength that is still usable on its date.
 * Returns undefined when `stock` lasts until treatment ends.
 */
export function findShortfall(
  stock: readonly StockItem[],
  schedule: DoseSchedule,
  today: LocalDate,
): Shortfall | undefined {
  const items = stock.map((item) => ({ ...item }));
  // A dose that is more than an interval late will not be taken.
  const earliestTime = toTimestamp(addDays(today, 1 - schedule.plan.intervalDays));
  const doseCount = sumBy(items, ({ remainingCount }) => remainingCount) + 1;
  let usesSpares = false;
  for (const { plan, date } of listUpcomingDoses(schedule, earliestTime - 1, doseCount)) {
    const item = items.find(
      ({ pack, remainingCount }) =>
        remainingCount > 0 &&
        isPackSuitable(pack, plan) &&
        !isPastUseBy(pack, getLaterDate(date, today)),
    );
    if (!item) {
      const leadDays = getReorderLeadDays(stock.map(({ pack }) => pack));
      const reorderDate = leadDays === null ? null : addDays(date, -leadDays);
      return { date, plan, reorderDate, usesSpares };
    }
    item.remainingCount -= 1;
    usesSpares ||= item.status === 'unopened';
  }
  return undefined;
}

/** Returns the open pack from which a dose of `plan` would come on `date`. */
export function findOpenItem(
  stock: readonly StockItem[],
  plan: MedicationPlan,
  date: LocalDate,
): StockItem | undefined {
  const items = stock.filter(({ pack, status }) => status === 'open' && isPackSuitable(pack, plan));
  return items.find(({ pack }) => !isPastUseBy(pack, date)) ?? items[0];
}

/** Returns the open pack's last usable date if that is before the next dose, or before `today`. */
export function findMissedUseByDate(
  stock: readonly StockItem[],
  { plan, dueAt }: DoseSchedule,
  today: LocalDate,
): LocalDate | null {
  const date = getLaterDate(toLocalDate(dueAt), today);
  const pack = findOpenItem(stock, plan, date)?.pack;
  return pack && isPastUseBy(pack, date) ? getLastUsableDate(pack) : null;
}
