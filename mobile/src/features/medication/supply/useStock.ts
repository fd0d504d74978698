import type { DoseEntry, SupplyPack } from '@cairnwell/core/entities';
import { getStockStartDate, listStock, type StockItem } from '@cairnwell/core/supply';
import { useRecords, useToday } from '@/data';

interface StockState {
  packs: readonly SupplyPack[];
  stock: StockItem[];
  /** The doses that `stock` counts. */
  doses: DoseEntry[];
  isLoading: boolean;
}

/** With `excludedDoseId`, it returns the stock as it would be without that dose. */
export function useStock(excludedDoseId?: string): StockState {
  const packs = useRecords('supplyPack').records;
  const { records, isLoading } = useRecords('doseEntry', {
    startDate: getStockStartDate(packs, useToday()),
  });
  const doses = records.filter(({ id }) => id !== excludedDoseId);
  return { packs, stock: listStock(packs, doses), doses, isLoading };
}
