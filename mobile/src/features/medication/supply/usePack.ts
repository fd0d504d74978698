import type { DoseEntry, MedicineForm, SupplyPack } from '@cairnwell/core/entities';
import { buildNextPackFields, findPack } from '@cairnwell/core/supply';
import type { LocalDate } from '@cairnwell/core/time';
import { createRecord, useRecords, useToday } from '@/data';
import { useSaveChanges } from '@/features/common';
import { supplyText } from '@/i18n/supply';

export interface PackState {
  pack: SupplyPack;
  /** Doses of any medicine from the pack's opened date on. */
  doses: readonly DoseEntry[];
  isLoading: boolean;
  isNewest: boolean;
  startNextPack: (form: MedicineForm) => Promise<boolean>;
}

/** Returns the newest pack of `drugName`; with `date`, the one that was open on that date. */
export function usePack(drugName: string, date?: LocalDate): PackState | undefined {
  const today = useToday();
  const saveChanges = useSaveChanges();
  const packs = useRecords('supplyPack').records;
  const pack = findPack(packs, drugName, date);
  const { records: doses, isLoading } = useRecords('doseEntry', {
    startDate: pack?.openedDate ?? today,
  });
  if (!pack) return undefined;
  return {
    pack,
    doses,
    isLoading,
    isNewest: pack === findPack(packs, drugName),
    startNextPack: (form) =>
      saveChanges(
        [createRecord('supplyPack', buildNextPackFields(pack, doses, date ?? today, Date.now()))],
        {
          message: supplyText.formatStarted(form),
        },
      ),
  };
}
