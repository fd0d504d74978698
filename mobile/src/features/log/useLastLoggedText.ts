import {
  entityRegistry,
  getRecordDate,
  type EntityName,
  type EntityRecord,
} from '@cairnwell/core/entities';
import {
  countDaysBetween,
  formatDayAndMonth,
  formatRelativeDate,
  toLocalTime,
  type LocalDate,
} from '@cairnwell/core/time';
import { useIsHistoryComplete, useLatestRecords, useToday } from '@/data';
import { commonText } from '@/i18n/common';
import { logText } from '@/i18n/log';
import type { LogOption } from './logOptions';

/** Returns "today, 09:00" or "yesterday, 09:00", and "8 March" for any other day. */
function formatRecordTime<Name extends EntityName>(
  entity: Name,
  record: EntityRecord<Name>,
  today: LocalDate,
): string {
  const date = getRecordDate(entity, record);
  if (Math.abs(countDaysBetween(date, today)) > 1) return formatDayAndMonth(date, today);
  const dayText = formatRelativeDate(date, today).toLowerCase();
  const timestamp = entityRegistry[entity].getTimestamp?.(record);
  const fields: EntityRecord = record;
  const isDateOnly = 'hasTime' in fields && !fields.hasTime;
  if (timestamp === undefined || isDateOnly || !('utcOffsetMinutes' in fields)) return dayText;
  return `${dayText}, ${toLocalTime(timestamp, fields.utcOffsetMinutes)}`;
}

export function useLastLoggedText({ entity, isCounted }: LogOption): string {
  const today = useToday();
  const isHistoryComplete = useIsHistoryComplete();
  const isMatch = (record: EntityRecord): boolean => isCounted?.(record) ?? true;
  const { records, isLoading } = useLatestRecords(entity, (latestRecords) =>
    latestRecords.some(isMatch),
  );
  const lastRecord = records.findLast(isMatch);
  if (lastRecord) return logText.formatLastLogged(formatRecordTime(entity, lastRecord, today));
  return isLoading || !isHistoryComplete ? commonText.loading : logText.neverLogged;
}
