import { group, min } from 'd3-array';
import type { MedicineDose, MedicineSchedule } from '../entities';
import { addDays, type LocalDate } from '../time';
import { getMedicineDoseDate, listChecklistItems, type ChecklistItem } from './checklist';
import { isDoseDate, listSchedulesOnDate } from './schedules';

/** Every count but `unscheduledCount` omits doses taken as needed or in addition. */
export interface ChecklistCounts {
  scheduledCount: number;
  takenCount: number;
  skippedCount: number;
  unscheduledCount: number;
}

export interface ChecklistSummary extends ChecklistCounts {
  /** Days on which a scheduled dose was taken or skipped. `scheduledCount` covers only these. */
  loggedDayCount: number;
  /** The other days that had a scheduled dose. */
  unloggedDayCount: number;
}

export function countChecklistItems(items: readonly ChecklistItem[]): ChecklistCounts {
  const scheduledItems = items.filter(({ dose }) => dose?.scheduledDate !== null);
  const countByStatus = (list: readonly ChecklistItem[], status: MedicineDose['status']): number =>
    list.filter(({ dose }) => dose?.status === status).length;
  const takenCount = countByStatus(scheduledItems, 'taken');
  return {
    scheduledCount: scheduledItems.length,
    takenCount,
    skippedCount: countByStatus(scheduledItems, 'skipped'),
    unscheduledCount: countByStatus(items, 'taken') - takenCount,
  };
}

/** Totals the daily checklists of a range. `doses` must cover one day on either side of it. */
export function summarizeChecklists(
  schedules: readonly MedicineSchedule[],
  doses: readonly MedicineDose[],
  { startDate, endDate }: { startDate?: LocalDate; endDate: LocalDate },
): ChecklistSummary {
  const dosesByDate = group(doses, getMedicineDoseDate);
  const items: ChecklistItem[] = [];
  const dayCounts = { loggedDayCount: 0, unloggedDayCount: 0 };
  const firstDate = startDate ?? min(dosesByDate.keys()) ?? endDate;
  for (let date = firstDate; date <= endDate; date = addDays(date, 1)) {
    const dayDoses = dosesByDate.get(date) ?? [];
    const isLogged = dayDoses.some(({ scheduledDate }) => scheduledDate !== null);
    items.push(...listChecklistItems(isLogged ? schedules : [], dayDoses, date));
    if (isLogged) dayCounts.loggedDayCount += 1;
    else if (listSchedulesOnDate(schedules, date).some((schedule) => isDoseDate(schedule, date)))
      dayCounts.unloggedDayCount += 1;
  }
  return { ...countChecklistItems(items), ...dayCounts };
}
