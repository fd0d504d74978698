import type { EntityFields, FoodEntry, WaterEntry } from '../entities';
import {
  createEntryTime,
  toTimestamp,
  type EntryTime,
  type LocalDate,
  type Timestamp,
} from '../time';

/** The amount that one tap logs, in either volume unit and on every surface. */
export const QUICK_DRINK_ML = 250;

export const DRINK_SIZES = [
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

/** Returns the time of a drink that one tap logs: `now`, unless `earlierDate` is on screen. */
export function createQuickDrinkTime(
  earlierDate: LocalDate | undefined,
  now: Timestamp,
): EntryTime {
  return earlierDate ? createBackdatedDrinkTime(earlierDate) : createEntryTime(now);
}

/** One contribution to a day's fluids. */
export interface Drink extends WaterEntry {
  /** The record that `id` names when the drink has food value. Null for a `waterEntry`. */
  foodEntry: FoodEntry | null;
}

/** Returns everything that counts towards fluids, each once, in ascending time order. */
export function listDrinks(
  waterEntries: readonly WaterEntry[],
  foodEntries: readonly FoodEntry[],
): Drink[] {
  const foodDrinks = foodEntries.flatMap((foodEntry): Drink | [] => {
    const { id, updatedAt, name, fluidMl: ml, at, utcOffsetMinutes, createdAt } = foodEntry;
    if (!ml) return [];
    return { id, updatedAt, name, ml, at, utcOffsetMinutes, createdAt, source: 'app', foodEntry };
  });
  return [...waterEntries.map((entry) => ({ ...entry, foodEntry: null })), ...foodDrinks].sort(
    (left, right) => left.at - right.at,
  );
}

/** A backdated drink need not have the latest `at`. One without `createdAt` counts as added at `at`. */
export function findLastAddedDrink(drinks: readonly Drink[]): Drink | undefined {
  return [...drinks]
    .sort((left, right) => (left.createdAt ?? left.at) - (right.createdAt ?? right.at))
    .at(-1);
}
