import { compareByCreation, type DoseEntry, type EntityFields, type SupplyPack } from '../entities';
import { getDoseDate, getLaterDate, isSameMedicine, type DoseSchedule } from '../medication';
import { addDays, toLocalDate, type LocalDate, type Timestamp } from '../time';

/** The state of one pen or pack, derived from the dose log. */
export interface Supply {
  pack: SupplyPack;
  remainingCount: number;
  /** More doses are logged than the pack held, so the next pack is in use but not recorded. */
  isExceeded: boolean;
  /** Date of the first planned dose that the pack does not cover. */
  runOutDate: LocalDate;
  /** Null when the user wants no reminder, or when `isExceeded`. */
  reorderDate: LocalDate | null;
}

/** Returns the packs of `drugName`, oldest first. Equal `createdAt` values resolve by id. */
export function listMedicinePacks(packs: readonly SupplyPack[], drugName: string): SupplyPack[] {
  return packs.filter((pack) => isSameMedicine(pack.drugName, drugName)).sort(compareByCreation);
}

/** Returns the newest pack of `drugName`; with `date`, the newest that was open by then. */
export function findPack(
  packs: readonly SupplyPack[],
  drugName: string,
  date?: LocalDate,
): SupplyPack | undefined {
  return listMedicinePacks(packs, drugName).findLast(
    (pack) => pack.openedDate !== null && (!date || pack.openedDate <= date),
  );
}

/** Returns the taken doses of the pack's medicine from its opened date on, oldest first. */
function listPackDoses(pack: SupplyPack, doses: readonly DoseEntry[]): DoseEntry[] {
  return doses
    .filter(
      (dose) =>
        dose.status === 'taken' &&
        pack.openedDate !== null &&
        getDoseDate(dose) >= pack.openedDate &&
        isSameMedicine(dose.drugName, pack.drugName),
    )
    .sort((first, second) => first.takenAt - second.takenAt);
}

/** Returns the 1-based position in `pack` of a stored or unsaved dose. It may exceed `doseCount`. */
export function calculateDoseNumber(
  pack: SupplyPack,
  doses: readonly DoseEntry[],
  { id, takenAt }: Pick<DoseEntry, 'id' | 'takenAt'>,
): number {
  return (
    listPackDoses(pack, doses).filter((dose) => dose.id !== id && dose.takenAt < takenAt).length + 1
  );
}

export function calculateSupply(
  pack: SupplyPack,
  doses: readonly DoseEntry[],
  { plan, dueAt }: DoseSchedule,
): Supply {
  const usedCount = listPackDoses(pack, doses).length;
  const remainingCount = Math.max(0, pack.doseCount - usedCount);
  const isExceeded = usedCount > pack.doseCount;
  // A dose planned before `pack.openedDate` does not come from the pack.
  const dueDate = toLocalDate(dueAt);
  const nextUseDate = getLaterDate(dueDate, pack.openedDate ?? dueDate);
  const runOutDate = addDays(nextUseDate, remainingCount * plan.intervalDays);
  const reorderDate =
    pack.reorderLeadDays === null || isExceeded ? null : addDays(runOutDate, -pack.reorderLeadDays);
  return { pack, remainingCount, isExceeded, runOutDate, reorderDate };
}

/** The use-by date itself is still within the pack's life. */
export function isPastUseBy(
  pack: SupplyPack,
  date: LocalDate,
): pack is SupplyPack & { useByDate: LocalDate } {
  return pack.useByDate !== null && pack.useByDate < date;
}

/** Returns the use-by date of an unfinished pack if it is before the next dose, or before `today`. */
export function findMissedUseByDate(
  { pack, remainingCount }: Supply,
  { dueAt }: DoseSchedule,
  today: LocalDate,
): LocalDate | null {
  const isMissed = isPastUseBy(pack, toLocalDate(dueAt)) || isPastUseBy(pack, today);
  return remainingCount > 0 && isMissed ? pack.useByDate : null;
}

/**
 * Returns the successor of `pack`, opened on `date` or, if later, the day after its last dose.
 * Doses logged beyond `pack.doseCount` came from packs of the same size, so the successor opens
 * with the first dose of the unfinished one. The use-by date is on the new label and is not guessed.
 */
export function buildNextPackFields(
  pack: SupplyPack,
  doses: readonly DoseEntry[],
  date: LocalDate,
  now: Timestamp,
): EntityFields<'supplyPack'> {
  const { drugName, doseCount, reorderLeadDays } = pack;
  const doseDates = listPackDoses(pack, doses).map(getDoseDate);
  const finishedPackCount = Math.max(1, Math.floor(doseDates.length / doseCount));
  const lastDoseDate = doseDates.at(-1);
  const firstUnusedDate = lastDoseDate && lastDoseDate >= date ? addDays(lastDoseDate, 1) : date;
  return {
    drugName,
    doseCount,
    reorderLeadDays,
    openedDate: doseDates[finishedPackCount * doseCount] ?? firstUnusedDate,
    useByDate: null,
    createdAt: Math.max(now, pack.createdAt + 1),
  };
}
