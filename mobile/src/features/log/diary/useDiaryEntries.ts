import type { Tracker } from '@cairnwell/core/entities';
import { addDays, toLocalDate, type EntryTime, type LocalDate } from '@cairnwell/core/time';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useProfile, useRecordGetter } from '@/data';
import type { DiaryEntry } from '@/features/common';
import type { EnabledLog } from '../trackerLogs';

export interface DatedEntry extends Omit<DiaryEntry, 'time'> {
  tracker: Tracker;
  date: LocalDate;
  /** Null when only the date is known. */
  time: EntryTime | null;
}

interface DiaryEntries {
  /** Newest first; entries without a time come last. */
  entriesByDate: Partial<Record<LocalDate, DatedEntry[]>>;
  isLoading: boolean;
}

function toDatedEntry({ time, ...entry }: DiaryEntry, tracker: Tracker): DatedEntry {
  if (typeof time === 'string') return { ...entry, tracker, date: time, time: null };
  const date = toLocalDate(time.timestamp, time.utcOffsetMinutes);
  return { ...entry, tracker, date, time: time.hasTime === false ? null : time };
}

/** Loads only the months that the inclusive range touches. */
export function useDiaryEntries(
  logs: readonly EnabledLog[],
  startDate: LocalDate,
  endDate: LocalDate,
): DiaryEntries {
  const profile = useProfile();
  const { getRecords, isLoading } = useRecordGetter(
    logs.flatMap(({ entities, marginDayCount = 0 }) =>
      entities.map((entity) => ({
        entity,
        startDate: addDays(startDate, -marginDayCount),
        endDate: addDays(endDate, marginDayCount),
      })),
    ),
  );
  const entries = logs
    .flatMap(({ tracker, listEntries }) =>
      listEntries(getRecords, profile).map((entry) => toDatedEntry(entry, tracker)),
    )
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((first, second) => (second.time?.timestamp ?? 0) - (first.time?.timestamp ?? 0));
  return { entriesByDate: groupBy(entries, ({ date }) => date), isLoading };
}
