import type { DoseEntry, MedicineForm } from '@cairnwell/core/entities';
import { formatMedicine, isSameMedicine } from '@cairnwell/core/medication';
import {
  calculateDoseNumber,
  findTemplatePack,
  getLastUsableDate,
  isPastUseBy,
  isSupplyTracked,
} from '@cairnwell/core/supply';
import { formatDayAndMonth, toLocalDate, type EntryTime } from '@cairnwell/core/time';
import { useState } from 'react';
import { useIsHistoryComplete, useToday } from '@/data';
import { supplyText as text } from '@/i18n/supply';
import { useServices } from '@/services';
import { describeStockItem, formatPackName } from './describePack';
import { useStock } from './useStock';

interface DoseDraft extends Pick<DoseEntry, 'id' | 'drugName' | 'doseMg' | 'packId'> {
  form: MedicineForm;
  /** Null means the time of submission. */
  entryTime: EntryTime | null;
}

export interface PackOption {
  packId: string | null;
  title: string;
  subtitle?: string;
}

interface DosePack {
  /** Empty when supply is not tracked. */
  options: PackOption[];
  /** The dose is from the time in which supply is tracked, and no pack is proposed for it. */
  isChoiceNeeded?: boolean;
  /** "dose 3 of 4 in this pen". */
  positionText?: string;
  notice?: string;
}

/** Describes the pen or pack of a dose, and the others that it could have come from. */
export function useDosePack(draft: DoseDraft): DosePack {
  const { id, drugName, packId, form, entryTime } = draft;
  const today = useToday();
  const [newPackId] = useState(useServices().system.createId);
  const { packs, stock, doses, isLoading } = useStock(id);
  const isHistoryComplete = useIsHistoryComplete();
  if (!isHistoryComplete || isLoading || !(packId || isSupplyTracked(packs)))
    return { options: [] };

  const template = findTemplatePack(packs, drugName);
  const options: PackOption[] = stock
    .filter(
      ({ pack, status }) =>
        pack.id === packId || (status !== 'finished' && isSameMedicine(pack.drugName, drugName)),
    )
    .map((item) => ({
      packId: item.pack.id,
      title: formatPackName(item.pack),
      subtitle: describeStockItem(item, today),
    }));
  if (template)
    options.push({
      packId: newPackId,
      title: text.formatNew(form),
      subtitle: formatMedicine(draft),
    });
  options.push({ packId: null, title: text.untracked });

  const date = entryTime ? toLocalDate(entryTime.timestamp, entryTime.utcOffsetMinutes) : today;
  const pack = packs.find((candidate) => candidate.id === packId);
  const doseCount = (packId === newPackId ? template : pack)?.doseCount;
  if (!doseCount) {
    const isChoiceNeeded = packs.some(
      ({ isFinished, openedDate, createdAt }) =>
        !isFinished && (openedDate ?? toLocalDate(createdAt)) <= date,
    );
    return { options, isChoiceNeeded: isChoiceNeeded && template !== undefined };
  }
  const doseNumber = calculateDoseNumber(doses, {
    id,
    packId,
    takenAt: entryTime?.timestamp ?? Infinity,
  });
  const useByDate = pack && isPastUseBy(pack, date) && getLastUsableDate(pack);
  return {
    options,
    // The doses of a finished pack are not loaded.
    positionText: pack?.isFinished ? undefined : text.formatDoseNumber(form, doseNumber, doseCount),
    notice: useByDate
      ? text.formatUseByNotice(form, formatDayAndMonth(useByDate, today), 'current')
      : undefined,
  };
}
