import type { DoseEntry, SupplyPack } from '../entities';
import type { LocalDate } from '../time';
import { isSameMedicine } from './medicines';

export function countPackDoses(pack: SupplyPack, doses: readonly DoseEntry[]): number {
  return doses.filter(({ packId, status }) => packId === pack.id && status === 'taken').length;
}

/** Returns the earlier of the use-by and expiry dates. That date is still within the pack's life. */
export function getLastUsableDate({ useByDate, expiryDate }: SupplyPack): LocalDate | null {
  return useByDate && expiryDate && expiryDate < useByDate ? expiryDate : (useByDate ?? expiryDate);
}

export function isPastUseBy(pack: SupplyPack, date: LocalDate): boolean {
  return (getLastUsableDate(pack) ?? date) < date;
}

/** A pack of unknown strength suits any. */
export function isPackSuitable(
  pack: Pick<SupplyPack, 'drugName' | 'doseMg'>,
  { drugName, doseMg }: Pick<DoseEntry, 'drugName' | 'doseMg'>,
): boolean {
  return (pack.doseMg ?? doseMg) === doseMg && isSameMedicine(pack.drugName, drugName);
}
