import { sumBy } from 'es-toolkit/math/sumBy';
import {
  compareByCreation,
  INTERVAL_DAYS_RANGE,
  type DoseEntry,
  type SupplyPack,
} from '../entities';
import { countPackDoses, getDoseDate, getLaterDate } from '../medication';
import { addDays, type LocalDate } from '../time';

export const PACK_STATUSES = ['open', 'unopened', 'finished'] as const;
export type PackStatus = (typeof PACK_STATUSES)[number];

/** The state of one pen or pack, derived from the doses that name it. */
export interface StockItem {
  pack: SupplyPack;
  status: PackStatus;
  remainingCount: number;
  /** Date of the latest dose from an open pack, or else of its opening. */
  lastUseDate?: LocalDate;
}

function compareByUse(first: StockItem, second: StockItem): number {
  const statusOrder = PACK_STATUSES.indexOf(first.status) - PACK_STATUSES.indexOf(second.status);
  if (statusOrder !== 0) return statusOrder;
  if (first.status === 'finished') return compareByCreation(second.pack, first.pack);
  const getExpiry = ({ pack, status }: StockItem): number =>
    Date.parse((status === 'unopened' && pack.expiryDate) || '9999');
  return getExpiry(first) - getExpiry(second) || compareByCreation(first.pack, second.pack);
}

/** Returns `packs` in the order of their use, followed by the finished ones, newest first. */
export function listStock(packs: readonly SupplyPack[], doses: readonly DoseEntry[]): StockItem[] {
  return packs
    .map((pack): StockItem => {
      const remainingCount = pack.isFinished
        ? 0
        : Math.max(0, pack.doseCount - countPackDoses(pack, doses));
      if (remainingCount === 0) return { pack, remainingCount, status: 'finished' };
      if (!pack.openedDate) return { pack, remainingCount, status: 'unopened' };
      const lastUseDate = doses
        .filter(({ packId }) => packId === pack.id)
        .map(getDoseDate)
        .reduce(getLaterDate, pack.openedDate);
      return { pack, remainingCount, status: 'open', lastUseDate };
    })
    .sort(compareByUse);
}

/** An empty pack is marked as finished only when the next one opens, so it keeps supply tracked. */
export function isSupplyTracked(packs: readonly SupplyPack[]): boolean {
  return packs.some(({ isFinished }) => !isFinished);
}

/** Returns the date from which `listStock` needs doses. A pack can be recorded after its first dose. */
export function getStockStartDate(packs: readonly SupplyPack[], today: LocalDate): LocalDate {
  const [openedDate] = packs.flatMap((pack) => (!pack.isFinished && pack.openedDate) || []).sort();
  return openedDate ? addDays(openedDate, -INTERVAL_DAYS_RANGE.max) : today;
}

/** It holds the reorder setting, and supplies the defaults of the next pack. */
export function findNewestPack(packs: readonly SupplyPack[]): SupplyPack | undefined {
  return [...packs].sort(compareByCreation).at(-1);
}

/** Returns the 1-based position in its pack of a stored or unsaved dose. */
export function calculateDoseNumber(
  doses: readonly DoseEntry[],
  { id, takenAt, packId }: Pick<DoseEntry, 'id' | 'takenAt' | 'packId'>,
): number {
  return (
    doses.filter((dose) => dose.packId === packId && dose.id !== id && dose.takenAt < takenAt)
      .length + 1
  );
}

export function calculateSpend(packs: readonly SupplyPack[]): {
  totalPence: number;
  pricedCount: number;
} {
  const pricedPacks = packs.filter(({ pricePence }) => pricePence !== null);
  return {
    totalPence: sumBy(pricedPacks, ({ pricePence }) => pricePence ?? 0),
    pricedCount: pricedPacks.length,
  };
}
