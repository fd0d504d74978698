import type { DoseEntry, WaterEntry } from '../entities';
import { addDays, MINUTE_MS, toLocalDate, type LocalDate, type Timestamp } from '../time';

/** Version of the snapshot and of watch events. The watch app declares the same value. */
export const COMPANION_SCHEMA_VERSION = 1;
export const UNDOABLE_ENTITIES = ['waterEntry', 'doseEntry'] as const;
const UNDO_WINDOW_MS = 10 * MINUTE_MS;
/** How far the clock of the device that made an entry may be ahead of the watch's. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
/** An event whose id has been evicted is resent by the watch and acknowledged again. */
const MAX_ACKNOWLEDGED_EVENT_COUNT = 300;

/** A snapshot lists entries from yesterday, which travel westwards can make today again. */
export function getFirstRecentDate(now: Timestamp): LocalDate {
  return addDays(toLocalDate(now), -1);
}

/** True for a drink or a taken dose that the user logged on the phone or the watch. */
export function isUndoableEntry(entry: WaterEntry | DoseEntry): boolean {
  return entry.source !== 'import' && (!('status' in entry) || entry.status === 'taken');
}

export function isWithinUndoWindow(occurredAt: Timestamp, undoneAt: Timestamp): boolean {
  const ageMs = undoneAt - occurredAt;
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= UNDO_WINDOW_MS;
}

export function getEntryTimestamp(entry: WaterEntry | DoseEntry): Timestamp {
  return 'takenAt' in entry ? entry.takenAt : entry.at;
}

/** `undoneAt` is the time of the tap on the watch, never the time at which its event arrives. */
export function canUndoEntry(entry: WaterEntry | DoseEntry, undoneAt: Timestamp): boolean {
  return isUndoableEntry(entry) && isWithinUndoWindow(getEntryTimestamp(entry), undoneAt);
}

/** Moves `newIds` to the end, and evicts from the start. */
export function appendAcknowledgements(
  acknowledgedIds: readonly string[],
  newIds: readonly string[],
): string[] {
  return [...acknowledgedIds.filter((id) => !newIds.includes(id)), ...newIds].slice(
    -MAX_ACKNOWLEDGED_EVENT_COUNT,
  );
}
