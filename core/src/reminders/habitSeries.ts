import type { ReminderKind } from '../entities';
import {
  addDays,
  getIsoWeekday,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '../time';
import type { ReminderSeries } from './allocation';
import type { Reminder, ReminderSources } from './reminder';
import { ISO_WEEKDAYS, listHabitSettings } from './settings';

const DATED_WEEK_COUNT = 6;

function listRepeatingSeries(
  topic: ReminderKind,
  weekdays: readonly number[],
  time: LocalTime,
): ReminderSeries[] {
  const reminders: Reminder[] =
    weekdays.length === ISO_WEEKDAYS.length
      ? [{ id: `${topic}-${time}`, topic, trigger: { type: 'daily', time } }]
      : weekdays.map((weekday) => ({
          id: `${topic}-${weekday}-${time}`,
          topic,
          trigger: { type: 'weekly', weekday, time },
        }));
  return reminders.map((reminder) => ({ occurrences: [[reminder]], reservedCount: 1 }));
}

function buildLaterWeeksSeries(
  topic: ReminderKind,
  date: LocalDate,
  time: LocalTime,
): ReminderSeries {
  const occurrences = Array.from({ length: DATED_WEEK_COUNT }, (_, index): Reminder[] => {
    const timestamp = toTimestamp(addDays(date, (index + 1) * ISO_WEEKDAYS.length), time);
    return [{ id: `${topic}-${timestamp}`, topic, trigger: { type: 'date', timestamp } }];
  });
  return { occurrences, reservedCount: 1, isTruncated: true };
}

/**
 * A repeating trigger cannot omit one day. When a habit is logged ahead of its reminder, today's
 * weekday therefore has dated triggers, until a calculation after the reminder's time.
 */
export function listHabitSeries(
  { profile, habitSettings, loggedHabits = [] }: ReminderSources,
  now: Timestamp,
): ReminderSeries[] {
  const today = toLocalDate(now);
  const currentWeekday = getIsoWeekday(today);
  return listHabitSettings(habitSettings, profile.enabledFeatures)
    .filter(({ enabled }) => enabled)
    .flatMap(({ kind, times, weekdays }) => {
      const isLogged = loggedHabits.includes(kind) && weekdays.includes(currentWeekday);
      const otherWeekdays = weekdays.filter((weekday) => weekday !== currentWeekday);
      return times.flatMap((time) =>
        isLogged && toTimestamp(today, time) > now
          ? [
              ...listRepeatingSeries(kind, otherWeekdays, time),
              buildLaterWeeksSeries(kind, today, time),
            ]
          : listRepeatingSeries(kind, weekdays, time),
      );
    });
}
