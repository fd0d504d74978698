import { group } from 'd3-array';
import type { MedicineSchedule } from '../entities';
import {
  formatOtherMedicine,
  listUnloggedMedicineDoses,
  type DueMedicineDose,
} from '../otherMedicines';
import { findScheduleOnDate, groupSchedules, isDoseDate } from '../otherMedicines/schedules';
import { addDays, toLocalDate, toTimestamp, type LocalDate, type Timestamp } from '../time';
import { MAX_PENDING_COUNT, type Occurrence, type ReminderSeries } from './allocation';
import { buildDoseOccurrence } from './followUps';
import type { OtherMedicineRecords, ReminderSources } from './reminder';

/** The longest interval that a schedule can have. */
const HORIZON_DAYS = 365;
const RESERVED_COUNT = 4;

/** Returns the unlogged doses that the notification for `dueAt` covers. */
export function listCoveredDoses(
  { schedules, doses }: OtherMedicineRecords,
  dueAt: Timestamp,
): DueMedicineDose[] {
  return listUnloggedMedicineDoses(schedules, doses, toLocalDate(dueAt)).filter(
    (due) => due.dueAt === dueAt && due.schedule.remindersOn,
  );
}

/** Derives no ids, which cost a hash each and matter only on a date that has a logged dose. */
function listDueTimes(
  periodGroups: readonly MedicineSchedule[][],
  date: LocalDate,
): Pick<DueMedicineDose, 'schedule' | 'dueAt'>[] {
  return periodGroups.flatMap((periods) => {
    const schedule = findScheduleOnDate(periods, date);
    if (!schedule || !isDoseDate(schedule, date)) return [];
    return [...new Set(schedule.times)].map((time) => ({
      schedule,
      dueAt: toTimestamp(date, time),
    }));
  });
}

/** Medicines that are due at the same instant share one occurrence. */
export function listMedicineSeries(sources: ReminderSources, now: Timestamp): ReminderSeries[] {
  const { profile, otherMedicines, snoozes = [] } = sources;
  if (!otherMedicines || !profile.enabledFeatures.includes('otherMedicines')) return [];
  const { schedules, doses } = otherMedicines;
  const periodGroups = groupSchedules(schedules).filter((periods) =>
    periods.some(({ remindersOn }) => remindersOn),
  );
  if (periodGroups.length === 0) return [];
  const loggedDates = new Set(doses.map(({ scheduledDate }) => scheduledDate));

  function listOccurrences(date: LocalDate): Occurrence[] {
    const dueDoses = loggedDates.has(date)
      ? listUnloggedMedicineDoses(schedules, doses, date)
      : listDueTimes(periodGroups, date);
    const remindedDoses = dueDoses.filter(({ schedule }) => schedule.remindersOn);
    return [...group(remindedDoses, ({ dueAt }) => dueAt)]
      .sort(([first], [second]) => first - second)
      .map(([dueAt, members]) => {
        const medicines = members.map(({ schedule }) => formatOtherMedicine(schedule));
        return buildDoseOccurrence({ topic: 'medicine', dueAt }, medicines, sources, now);
      })
      .filter((occurrence) => occurrence.length > 0);
  }

  const snoozedTimes = snoozes.flatMap(({ dueAt, triggerAt }) => (triggerAt > now ? dueAt : []));
  const endDate = addDays(toLocalDate(now), HORIZON_DAYS);
  const occurrences: Occurrence[] = [];
  // A repeat can follow a dose of the previous day.
  let date = addDays(toLocalDate(Math.min(now, ...snoozedTimes)), -1);
  for (; date <= endDate && occurrences.length <= MAX_PENDING_COUNT; date = addDays(date, 1))
    occurrences.push(...listOccurrences(date));
  const isTruncated = periodGroups.some((periods) => {
    const schedule = findScheduleOnDate(periods, date);
    return schedule?.remindersOn && schedule.times.length > 0;
  });
  return [{ occurrences, reservedCount: RESERVED_COUNT, isTruncated }];
}
