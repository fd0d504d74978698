import { minBy } from 'es-toolkit/array/minBy';
import {
  deriveRecordId,
  type EntityFields,
  type MedicineDose,
  type MedicineSchedule,
} from '../entities';
import {
  createEntryTime,
  HOUR_MS,
  toLocalDate,
  toTimestamp,
  type EntryTime,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '../time';
import { isDoseDate, listSchedulesOnDate } from './schedules';

/** A late-evening dose that is ticked within this time, after midnight, was taken just then. */
export const MAX_OVERNIGHT_DELAY_MS = 4 * HOUR_MS;

export type MedicineDoseFields = Required<EntityFields<'medicineDose'>>;

export interface DueMedicineDose {
  /** The id under which to store its `medicineDose`. Equal on every device. */
  id: string;
  schedule: MedicineSchedule;
  date: LocalDate;
  time: LocalTime;
  dueAt: Timestamp;
}

export function getScheduledDoseId(medicineId: string, date: LocalDate, time: LocalTime): string {
  return deriveRecordId('medicineDose', medicineId, date, time);
}

/** Returns the doses scheduled on `date`, logged or not, by time and then by name. */
export function listDueMedicineDoses(
  schedules: readonly MedicineSchedule[],
  date: LocalDate,
): DueMedicineDose[] {
  return listSchedulesOnDate(schedules, date)
    .filter((schedule) => isDoseDate(schedule, date))
    .flatMap((schedule) =>
      [...new Set(schedule.times)].map((time) => ({
        id: getScheduledDoseId(schedule.medicineId, date, time),
        schedule,
        date,
        time,
        dueAt: toTimestamp(date, time),
      })),
    )
    .sort((first, second) => first.dueAt - second.dueAt);
}

/**
 * Returns the doses of `date` that are neither taken nor skipped. A record whose time has left the
 * schedule covers the medicine's nearest dose, so that moving a time never asks for a second dose.
 */
export function listUnloggedMedicineDoses(
  schedules: readonly MedicineSchedule[],
  doses: readonly MedicineDose[],
  date: LocalDate,
): DueMedicineDose[] {
  const dueDoses = new Map(listDueMedicineDoses(schedules, date).map((due) => [due.id, due]));
  const unmatchedDoses: MedicineDose[] = [];
  for (const dose of doses) {
    if (dose.scheduledDate === date && !dueDoses.delete(dose.id)) unmatchedDoses.push(dose);
  }
  for (const { medicineId, scheduledTime } of unmatchedDoses) {
    const scheduledAt = toTimestamp(date, scheduledTime ?? undefined);
    const nearestDose = minBy(
      [...dueDoses.values()].filter(({ schedule }) => schedule.medicineId === medicineId),
      ({ dueAt }) => Math.abs(dueAt - scheduledAt),
    );
    if (nearestDose) dueDoses.delete(nearestDose.id);
  }
  return [...dueDoses.values()];
}

/** Returns a dose that was taken as needed, or in addition to those scheduled. */
export function buildUnscheduledDoseFields(
  { medicineId, name, amount, unit }: MedicineSchedule,
  { timestamp, utcOffsetMinutes }: EntryTime,
): MedicineDoseFields {
  return {
    medicineId,
    name,
    amount,
    unit,
    scheduledDate: null,
    scheduledTime: null,
    status: 'taken',
    at: timestamp,
    utcOffsetMinutes,
    note: null,
  };
}

/** A dose taken today is timed `now`. One of an earlier day, or a skip, keeps its scheduled time. */
export function buildMedicineDoseFields(
  { schedule, date, time, dueAt }: DueMedicineDose,
  status: MedicineDose['status'],
  now: Timestamp,
): MedicineDoseFields {
  const isCurrent = date === toLocalDate(now) || now - dueAt <= MAX_OVERNIGHT_DELAY_MS;
  const at = status === 'taken' && isCurrent ? now : Math.min(dueAt, now);
  return {
    ...buildUnscheduledDoseFields(schedule, createEntryTime(at)),
    scheduledDate: date,
    scheduledTime: time,
    status,
  };
}
