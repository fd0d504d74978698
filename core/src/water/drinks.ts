import type { EntityFields, WaterEntry } from '../entities';
import { createEntryTime, toTimestamp, type EntryTime, type LocalDate } from '../time';

/** The amount that one tap logs, in either volume unit and on every surface. */
export const QUICK_DRINK_ML = 250;

export const DRINK_PRESETS = [
  { name: 'glass', ml: 200 },
  { name: 'mug', ml: 300 },
  { name: 'can', ml: 330 },
  { name: 'bottle', ml: 500 },
  { name: 'pint', ml: 568 },
] as const;

export function createDrinkFields(
  ml: number,
  { timestamp, utcOffsetMinutes }: EntryTime,
  source: WaterEntry['source'] = 'app',
): EntityFields<'waterEntry'> {
  return { ml, at: timestamp, utcOffsetMinutes, source };
}

/** Returns the default time of a drink that is added to an earlier `date`: local noon. */
export function createBackdatedDrinkTime(date: LocalDate): EntryTime {
  return createEntryTime(toTimestamp(date, '12:00'));
}

/** An inserted entry, such as one from the watch, has an `updatedAt` of 0. */
function getWriteTimestamp(entry: WaterEntry): number {
  return Math.max(entry.updatedAt, entry.at);
}

/** Returns the entry that was written last. A backdated one need not have the latest `at`. */
export function findLastWrittenDrink(entries: readonly WaterEntry[]): WaterEntry | undefined {
  return [...entries]
    .sort((left, right) => getWriteTimestamp(left) - getWriteTimestamp(right))
    .at(-1);
}
