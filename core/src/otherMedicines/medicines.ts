import { group } from 'd3-array';
import type { MedicineDose, MedicineSchedule } from '../entities';
import { addDays, type LocalDate } from '../time';
import { getMedicineDoseDate } from './checklist';
import { findScheduleOnDate, groupSchedules } from './schedules';

export interface OtherMedicine {
  id: string;
  /** Every stored row, oldest first. */
  periods: MedicineSchedule[];
  /** The period in force; otherwise the next one, or the last. */
  schedule: MedicineSchedule;
  status: 'current' | 'upcoming' | 'stopped';
}

/** Returns each medicine as it stands on `date`, by name. */
export function listOtherMedicines(
  schedules: readonly MedicineSchedule[],
  date: LocalDate,
): OtherMedicine[] {
  return groupSchedules(schedules).flatMap((periods): OtherMedicine | [] => {
    const currentPeriod = findScheduleOnDate(periods, date);
    const nextPeriod = listEffectivePeriods(periods).find(({ startDate }) => startDate > date);
    const schedule = currentPeriod ?? nextPeriod ?? periods.at(-1);
    const inactiveStatus = nextPeriod ? 'upcoming' : 'stopped';
    const status = currentPeriod ? 'current' : inactiveStatus;
    return schedule ? { id: schedule.medicineId, periods, schedule, status } : [];
  });
}

/** Ends each of one medicine's `periods` where the next begins, and omits those with no day. */
export function listEffectivePeriods(periods: readonly MedicineSchedule[]): MedicineSchedule[] {
  return periods.flatMap((period, index) => {
    const nextPeriod = periods[index + 1];
    if (!nextPeriod || (period.endDate && period.endDate < nextPeriod.startDate)) return period;
    return nextPeriod.startDate === period.startDate
      ? []
      : { ...period, endDate: addDays(nextPeriod.startDate, -1) };
  });
}

export interface MedicinePeriodSummary {
  period: MedicineSchedule;
  takenCount: number;
  skippedCount: number;
}

/**
 * Returns the periods that overlap the range or have a dose in it, by medicine and newest first.
 * A dose outside every period counts in the one before it, or in the first.
 */
export function summarizeMedicinePeriods(
  schedules: readonly MedicineSchedule[],
  doses: readonly MedicineDose[],
  { startDate = '', endDate }: { startDate?: LocalDate; endDate: LocalDate },
): MedicinePeriodSummary[] {
  const dosesByMedicine = group(doses, ({ medicineId }) => medicineId);
  return listOtherMedicines(schedules, endDate).flatMap(({ id, periods }) => {
    const summaries = listEffectivePeriods(periods)
      .reverse()
      .map((period) => ({ period, takenCount: 0, skippedCount: 0 }));
    for (const dose of dosesByMedicine.get(id) ?? []) {
      const date = getMedicineDoseDate(dose);
      const summary = summaries.find(({ period }) => period.startDate <= date) ?? summaries.at(-1);
      if (summary && date >= startDate && date <= endDate) summary[`${dose.status}Count`] += 1;
    }
    return summaries.filter(
      ({ period, takenCount, skippedCount }) =>
        takenCount + skippedCount > 0 ||
        (period.startDate <= endDate && (period.endDate ?? endDate) >= startDate),
    );
  });
}
