import {
  INTERVAL_DAYS_RANGE,
  type DoseEntry,
  type EntityFields,
  type SupplyPack,
} from '../entities';
import { getDoseDate, isSameMedicine } from '../medication';
import { isPackSuitable } from '../medication/packUse';
import { countDaysBetween, type LocalDate, type Timestamp } from '../time';
import { findNewestPack, type StockItem } from './packs';

type PackFields = EntityFields<'supplyPack'>;
type PackContents = Pick<SupplyPack, 'drugName' | 'doseMg' | 'doseCount' | 'openedDate'>;

export type PackWrite = { entity: 'supplyPack'; id: string } & (
  { type: 'create'; fields: PackFields } | { type: 'patch'; fields: Partial<PackFields> }
);

/** The result exceeds every pack's `createdAt`, even when `now` is behind. */
export function getNextCreationTime(packs: readonly SupplyPack[], now: Timestamp): Timestamp {
  return Math.max(now, (findNewestPack(packs)?.createdAt ?? 0) + 1);
}

/** Returns the pack whose size an unlisted pack of `drugName` is assumed to have. */
export function findTemplatePack(
  packs: readonly SupplyPack[],
  drugName: string,
): SupplyPack | undefined {
  return findNewestPack(packs.filter((pack) => isSameMedicine(pack.drugName, drugName)));
}

/** A pack that stayed open would make `getStockStartDate` reach back further every day. */
function isEmptyOrDisused({ status, lastUseDate }: StockItem, date: LocalDate): boolean {
  return (
    status === 'finished' || countDaysBetween(lastUseDate ?? date, date) > INTERVAL_DAYS_RANGE.max
  );
}

/**
 * Opens the spare with `packId` on `openedDate`, or adds a pack like the last one under that id.
 * Empty and disused packs become finished. A use-by date is on the new label, and is not guessed.
 */
export function openPack(
  stock: readonly StockItem[],
  {
    packId: id,
    drugName,
    doseMg,
    openedDate,
  }: Pick<DoseEntry, 'drugName' | 'doseMg'> & { packId: string; openedDate: LocalDate },
  now: Timestamp,
): PackWrite[] {
  const entity = 'supplyPack';
  const packs = stock.map(({ pack }) => pack);
  const storedPack = packs.find((pack) => pack.id === id);
  const template = storedPack ?? findTemplatePack(packs, drugName);
  if (!template || storedPack?.openedDate) return [];
  const closures = stock
    .filter((item) => !item.pack.isFinished && isEmptyOrDisused(item, openedDate))
    .map(({ pack }): PackWrite => ({
      entity,
      type: 'patch',
      id: pack.id,
      fields: { isFinished: true },
    }));
  if (storedPack) return [...closures, { entity, type: 'patch', id, fields: { openedDate } }];
  const fields = {
    drugName,
    doseMg,
    openedDate,
    doseCount: template.doseCount,
    useByDate: null,
    reorderLeadDays: findNewestPack(packs)?.reorderLeadDays ?? null,
    createdAt: getNextCreationTime(packs, now),
  };
  return [...closures, { entity, type: 'create', id, fields }];
}

/** Returns the doses that a newly recorded `pack` takes: those since its opening that name none. */
export function listUnassignedDoses(pack: PackContents, doses: readonly DoseEntry[]): DoseEntry[] {
  const { openedDate } = pack;
  return doses
    .filter(
      (dose) =>
        dose.status === 'taken' &&
        dose.packId === null &&
        openedDate !== null &&
        getDoseDate(dose) >= openedDate &&
        isPackSuitable(pack, dose),
    )
    .slice(0, pack.doseCount);
}

/**
 * Returns the date of the last dose before `openedDate`, if that dose may also have come from a
 * pack that is being recorded: it is recent, has the pack's strength and names no other pack, and
 * counting it leaves the pack open.
 */
export function findEarlierDoseDate(
  pack: PackContents & { openedDate: LocalDate },
  doses: readonly DoseEntry[],
  intervalDays: number,
): LocalDate | undefined {
  const dose = doses.findLast(
    (candidate) => candidate.status === 'taken' && getDoseDate(candidate) < pack.openedDate,
  );
  if (!dose) return undefined;
  const openedDate = getDoseDate(dose);
  const packDoses = listUnassignedDoses({ ...pack, openedDate }, doses);
  const isRecent = countDaysBetween(openedDate, pack.openedDate) <= 2 * intervalDays;
  return isRecent && packDoses.includes(dose) && packDoses.length < pack.doseCount
    ? openedDate
    : undefined;
}
