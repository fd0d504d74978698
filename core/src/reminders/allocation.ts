import type { Reminder } from './reminder';

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_COUNT = 64;

/** A reminder with its follow-up. Both are scheduled, or neither. */
export type Occurrence = readonly Reminder[];

export interface ReminderSeries {
  /** In ascending order of time. */
  occurrences: readonly Occurrence[];
  /** How many leading occurrences have priority over the unreserved ones of every series. */
  reservedCount: number;
  /** The series continues after `occurrences`. */
  isTruncated?: boolean;
}

function getStartTime([reminder]: Occurrence): number {
  return reminder?.trigger.type === 'date' ? reminder.trigger.timestamp : 0;
}

/**
 * Selects at most `MAX_PENDING_COUNT` reminders: the reserved occurrences in the order of
 * `seriesList`, and then the earliest of the rest.
 */
export function allocateReminders(seriesList: readonly ReminderSeries[]): Reminder[] {
  const candidates = [
    ...seriesList.flatMap(({ occurrences, reservedCount }) => occurrences.slice(0, reservedCount)),
    ...seriesList
      .flatMap(({ occurrences, reservedCount }) => occurrences.slice(reservedCount))
      .sort((first, second) => getStartTime(first) - getStartTime(second)),
  ];
  const selectedOccurrences = new Set<Occurrence>();
  let pendingCount = 0;
  for (const occurrence of candidates) {
    pendingCount += occurrence.length;
    if (pendingCount > MAX_PENDING_COUNT) break;
    selectedOccurrences.add(occurrence);
  }
  return seriesList.flatMap(({ occurrences, isTruncated }) => {
    const scheduled = occurrences.filter((occurrence) => selectedOccurrences.has(occurrence));
    if (!isTruncated && scheduled.length === occurrences.length) return scheduled.flat();
    const lastOccurrence = scheduled.pop() ?? [];
    return [
      ...scheduled.flat(),
      ...lastOccurrence.map((reminder) => ({ ...reminder, isLastScheduled: true })),
    ];
  });
}
