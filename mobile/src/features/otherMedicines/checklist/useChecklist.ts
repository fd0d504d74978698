import type { MedicineSchedule } from '@cairnwell/core/entities';
import {
  listChecklistItems,
  listSchedulesOnDate,
  type ChecklistItem,
} from '@cairnwell/core/otherMedicines';
import { addDays, type LocalDate } from '@cairnwell/core/time';
import { useRecords } from '@/data';

export interface Checklist {
  date: LocalDate;
  schedules: readonly MedicineSchedule[];
  items: ChecklistItem[];
  asNeededSchedules: MedicineSchedule[];
  /** The counts omit doses taken as needed. */
  scheduledCount: number;
  takenCount: number;
}

/** Returns undefined while loading, so that a logged dose never shows as still to take. */
export function useChecklist(date: LocalDate): Checklist | undefined {
  const { records: schedules, isLoading } = useRecords('medicineSchedule');
  const doses = useRecords('medicineDose', {
    startDate: addDays(date, -1),
    endDate: addDays(date, 1),
  });
  if (isLoading || doses.isLoading) return undefined;
  const items = listChecklistItems(schedules, doses.records, date);
  const scheduledItems = items.filter(({ dose }) => dose?.scheduledDate !== null);
  return {
    date,
    schedules,
    items,
    asNeededSchedules: listSchedulesOnDate(schedules, date).filter(
      ({ frequency }) => frequency === 'asNeeded',
    ),
    scheduledCount: scheduledItems.length,
    takenCount: scheduledItems.filter(({ dose }) => dose?.status === 'taken').length,
  };
}
