import { getScheduleStatus, type DoseSchedule } from '@cairnwell/core/medication';
import {
  countDaysBetween,
  DAY_MS,
  formatDayAndMonth,
  formatFullDate,
  formatRelativeDateTime,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type Timestamp,
} from '@cairnwell/core/time';
import { medicationText } from '@/i18n/medication';

const text = medicationText.schedule;

/** No field names the medicine, so a surface that others can see may show any of them. */
export interface ScheduleDescription {
  /** "Today, 20:00", "Overdue" or "Dose skipped". */
  headline: string;
  /** Lower-case phrase, such as "in 9 hours", while the dose is upcoming or due. */
  countdown?: string;
  /** Sentences that must accompany the headline of an overdue or skipped dose. */
  note?: string;
}

function formatCountdown(dueAt: Timestamp, now: Timestamp): string {
  const remainingMs = dueAt - now;
  if (remainingMs < HOUR_MS)
    return text.formatCountdown(Math.ceil(remainingMs / MINUTE_MS), 'minute');
  const dayCount = countDaysBetween(toLocalDate(now), toLocalDate(dueAt));
  return remainingMs < DAY_MS || dayCount === 0
    ? text.formatCountdown(Math.round(remainingMs / HOUR_MS), 'hour')
    : text.formatCountdown(dayCount, 'day');
}

/** Returns "Monday 8 March, 09:00". */
export function formatDueTime({ dueAt }: DoseSchedule, today: LocalDate): string {
  return `${formatFullDate(toLocalDate(dueAt), today)}, ${toLocalTime(dueAt)}`;
}

/** Follows a dose taken today. "next Tuesday" would read as a week away on a daily plan. */
export function describeNextDose(schedule: DoseSchedule, today: LocalDate): string {
  return countDaysBetween(today, toLocalDate(schedule.dueAt)) === 1
    ? text.formatNextTomorrow(toLocalTime(schedule.dueAt))
    : text.formatNext(formatDueTime(schedule, today));
}

export function describeSchedule(schedule: DoseSchedule, now: Timestamp): ScheduleDescription {
  const { plan, dueAt, skippedDate } = schedule;
  const status = getScheduleStatus(schedule, now);
  const today = toLocalDate(now);
  const dueDate = toLocalDate(dueAt);
  const dueTime = toLocalTime(dueAt);
  if (status === 'overdue') {
    return {
      headline: text.overdue,
      note: text.formatOverdueNote(formatDueTime(schedule, today)),
    };
  }
  if (status === 'skipped' && skippedDate) {
    return {
      headline: text.skipped,
      note: text.formatSkippedNote(
        formatDayAndMonth(skippedDate, today),
        `${formatDayAndMonth(dueDate, today)}, ${dueTime}`,
        plan.remindersOn,
      ),
    };
  }
  return {
    headline: formatRelativeDateTime(dueAt, today),
    countdown: status === 'due' ? text.due : formatCountdown(dueAt, now),
  };
}
