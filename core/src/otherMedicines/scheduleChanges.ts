import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { EntityFields, MedicineSchedule } from '../entities';
import { toLocalDate, type LocalDate, type Timestamp } from '../time';
import { findScheduleOnDate, isDoseDate } from './schedules';

type ScheduleFields = Required<EntityFields<'medicineSchedule'>>;

/** The fields of a schedule that its form supplies. */
export type ScheduleSettings = Omit<ScheduleFields, 'createdAt'>;

export type ScheduleWrite = { entity: 'medicineSchedule' } & (
  | { type: 'create'; fields: ScheduleFields }
  | { type: 'patch'; id: string; fields: Partial<ScheduleFields> }
  | { type: 'delete'; id: string }
);

const entity = 'medicineSchedule';
const PRESCRIBED_FIELDS = [
  'name',
  'amount',
  'unit',
  'frequency',
  'times',
  'weekdays',
  'intervalDays',
] as const;

function isSamePrescription(period: MedicineSchedule, settings: ScheduleSettings): boolean {
  return (
    PRESCRIBED_FIELDS.every((field) => isEqual(period[field], settings[field])) &&
    (period.frequency !== 'interval' ||
      isDoseDate(period, settings.anchorDate ?? settings.startDate))
  );
}

/**
 * Applies `settings` from their `startDate` onwards, and leaves every earlier date as it was.
 * `periods` are one medicine's, oldest first, and are empty for a new medicine.
 */
export function changeSchedule(
  periods: readonly MedicineSchedule[],
  settings: ScheduleSettings,
  now: Timestamp,
): ScheduleWrite[] {
  const { startDate, endDate, remindersOn } = settings;
  const today = toLocalDate(now);
  // The form opens with the last period, so a later date postpones one that has not begun.
  const postponedId = periods
    .slice(-1)
    .find((row) => row.startDate > today && row.startDate < startDate)?.id;
  const period = findScheduleOnDate(
    periods.filter(({ id }) => id !== postponedId),
    startDate,
  );
  const continuedId = period && isSamePrescription(period, settings) ? period.id : undefined;
  const currentId = findScheduleOnDate(periods, today)?.id;
  const writes = periods.flatMap(({ id, ...fields }): ScheduleWrite | [] => {
    if (id === continuedId) return { entity, type: 'patch', id, fields: { endDate, remindersOn } };
    if (fields.startDate >= startDate || id === postponedId) return { entity, type: 'delete', id };
    // The reminder switch takes effect at once, also when the change is for a later date.
    return id === currentId && fields.remindersOn !== remindersOn
      ? { entity, type: 'patch', id, fields: { remindersOn } }
      : [];
  });
  if (continuedId) return writes;
  // A medicine's earliest `createdAt` numbers it in discreet mode, so a replacement inherits it.
  const isReplacement = writes.filter(({ type }) => type === 'delete').length === periods.length;
  const createdAt = (isReplacement ? periods[0]?.createdAt : undefined) ?? now;
  return [...writes, { entity, type: 'create', fields: { ...settings, createdAt } }];
}

/** Makes `lastDate` the medicine's last day, and cancels the changes planned after it. */
export function stopMedicine(
  periods: readonly MedicineSchedule[],
  lastDate: LocalDate,
): ScheduleWrite[] {
  const lastId = findScheduleOnDate(periods, lastDate)?.id;
  return periods.flatMap(({ id, startDate }): ScheduleWrite | [] => {
    if (startDate > lastDate) return { entity, type: 'delete', id };
    return id === lastId ? { entity, type: 'patch', id, fields: { endDate: lastDate } } : [];
  });
}
