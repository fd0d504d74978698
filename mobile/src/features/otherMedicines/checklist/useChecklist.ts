import type { MedicineSchedule } from '@cairnwell/core/entities';
import {
  countChecklistItems,
  listChecklistItems,
  listSchedulesOnDate,
  type ChecklistCounts,
  type ChecklistItem,
} from '@cairnwell/core/otherMedicines';
import { addDays, type LocalDate } from '@cairnwell/core/time';
import { useRecords } from '@/data';

export interface Checklist extends ChecklistCounts {
  date: LocalDate;
  schedules: readonly MedicineSchedule[];
  items: ChecklistItem[];
  asNeededSchedules: MedicineSchedule[];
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
  return {
    date,
    schedules,
    items,
    asNeededSchedules: listSchedulesOnDate(schedules, date).filter(
      ({ frequency }) => frequency === 'asNeeded',
    ),
    ...countChecklistItems(items),
  };
}
