import type { MedicationPlan } from '@cairnwell/core/entities';
import { findNearbyDose, formatMedicine } from '@cairnwell/core/medication';
import { addDays, toLocalDate, type EntryTime, type Timestamp } from '@cairnwell/core/time';
import { useRecords, useToday } from '@/data';
import { requestConfirmation } from '@/design';
import { medicationText } from '@/i18n/medication';
import { formatDoseTime } from '../formatDoseTime';

const text = medicationText.nearbyDose;

interface NearbyDoseCheck {
  isLoading: boolean;
  /** Resolves with true when no other dose is near `takenAt`, or when the user keeps both. */
  confirmDoseTime: (takenAt: Timestamp) => Promise<boolean>;
}

/** Loads the doses around `entryTime`, which may be in a month that launch did not read. */
export function useNearbyDoseCheck(
  plan: MedicationPlan | undefined,
  doseId: string,
  entryTime: EntryTime | null,
): NearbyDoseCheck {
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const date = entryTime ? toLocalDate(entryTime.timestamp) : today;
  const dayCount = plan?.intervalDays ?? 0;
  const { records, isLoading } = useRecords('doseEntry', {
    startDate: addDays(date, -dayCount),
    endDate: addDays(date, dayCount),
  });

  async function confirmDoseTime(takenAt: Timestamp): Promise<boolean> {
    const otherDoses = records.filter(({ id }) => id !== doseId);
    const nearbyDose = findNearbyDose(plans, otherDoses, takenAt);
    if (!nearbyDose) return true;
    return requestConfirmation({
      title: text.title,
      message: text.formatMessage(formatMedicine(nearbyDose), formatDoseTime(nearbyDose, today)),
      confirmLabel: text.confirmLabel,
    });
  }

  return { isLoading, confirmDoseTime };
}
