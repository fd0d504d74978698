import {
  deriveRecordId,
  REMINDER_KINDS,
  type EntityFields,
  type ReminderKind,
  type Tracker,
} from '../entities';
import type { LocalTime } from '../time';

export type HabitSetting = EntityFields<'reminderSetting'>;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const MAX_REMINDER_TIME_COUNT = 8;

export const HABIT_TRACKERS: Record<ReminderKind, Tracker> = {
  water: 'water',
  weighIn: 'weight',
  checkIn: 'wellbeing',
};

const DEFAULT_ROUTINES: Record<ReminderKind, Pick<HabitSetting, 'times' | 'weekdays'>> = {
  water: { times: ['10:00', '13:00', '16:00'], weekdays: [...ISO_WEEKDAYS] },
  weighIn: { times: ['07:30'], weekdays: [1] },
  checkIn: { times: ['19:00'], weekdays: [...ISO_WEEKDAYS] },
};

export function getHabitSettingId(kind: ReminderKind): string {
  return deriveRecordId('reminderSetting', kind);
}

/** Returns one setting per habit whose tracker is on: the stored one, or a disabled default. */
export function listHabitSettings(
  storedSettings: readonly HabitSetting[],
  enabledTrackers: readonly Tracker[],
): HabitSetting[] {
  return REMINDER_KINDS.filter((kind) => enabledTrackers.includes(HABIT_TRACKERS[kind])).map(
    (kind) => {
      const storedSetting = storedSettings.find((setting) => setting.kind === kind);
      const { times, weekdays } = storedSetting ?? DEFAULT_ROUTINES[kind];
      return {
        kind,
        enabled: storedSetting?.enabled ?? false,
        times: [...new Set(times)].sort(),
        weekdays: ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)),
      };
    },
  );
}

/** Adds or removes `weekday`. The last remaining weekday cannot be removed. */
export function toggleWeekday(weekdays: readonly number[], weekday: number): number[] {
  const nextWeekdays = ISO_WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === weekday));
  return nextWeekdays.length > 0 ? nextWeekdays : [weekday];
}

/** Appends the first whole hour from 08:00 to 21:00 after all `times`, or else the first unused one. */
export function addReminderTime(times: readonly LocalTime[]): LocalTime[] {
  const unusedTimes = Array.from(
    { length: 14 },
    (_, index) => `${String(8 + index).padStart(2, '0')}:00`,
  ).filter((candidate) => !times.includes(candidate));
  const addedTime =
    unusedTimes.find((candidate) => times.every((time) => time < candidate)) ?? unusedTimes[0];
  return addedTime ? [...times, addedTime] : [...times];
}
