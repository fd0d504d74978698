import type { MedicineForm } from '@cairnwell/core/entities';
import { calculateDoseNumber, isPastUseBy } from '@cairnwell/core/supply';
import { formatDayAndMonth, toLocalDate, type EntryTime } from '@cairnwell/core/time';
import { useIsHistoryComplete, useToday } from '@/data';
import type { LabelledAction } from '@/design';
import { supplyText } from '@/i18n/supply';
import { usePack } from './usePack';

interface DoseDraft {
  doseId: string;
  drugName: string;
  form: MedicineForm;
  /** Null means the time of submission. */
  entryTime: EntryTime | null;
}

interface DoseSupply {
  /** "dose 3 of 4 in this pen". */
  positionText?: string;
  notice?: { message: string; action?: LabelledAction };
}

/** Describes the position of a dose in its pen or pack. Empty when supply is not tracked. */
export function useDoseSupply({ doseId, drugName, form, entryTime }: DoseDraft): DoseSupply {
  const today = useToday();
  const date = entryTime ? toLocalDate(entryTime.timestamp, entryTime.utcOffsetMinutes) : today;
  const packState = usePack(drugName, date);
  const isHistoryComplete = useIsHistoryComplete();
  if (!isHistoryComplete || !packState || packState.isLoading) return {};

  const { pack, doses, isNewest, startNextPack } = packState;
  const doseNumber = calculateDoseNumber(pack, doses, {
    id: doseId,
    takenAt: entryTime?.timestamp ?? Infinity,
  });
  if (doseNumber > pack.doseCount) {
    const action = { label: supplyText.formatStartNext(form), onPress: () => startNextPack(form) };
    return isNewest ? { notice: { message: supplyText.formatFinished(form), action } } : {};
  }
  const positionText = supplyText.formatDoseNumber(form, doseNumber, pack.doseCount);
  if (!isPastUseBy(pack, date)) return { positionText };
  const useByText = formatDayAndMonth(pack.useByDate, today);
  return {
    positionText,
    notice: { message: supplyText.formatUseByNotice(form, useByText, 'current') },
  };
}
