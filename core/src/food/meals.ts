import type { EntityFields, FoodEntry, MealItem, Meal } from '../entities';
import {
  getUtcOffsetMinutes,
  toLocalDate,
  toLocalTime,
  toTimestamp,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '../time';
import { isSnackDrink } from './totals';

/** The time given to entries that are added to an earlier day. */
const BACKDATED_MEAL_TIMES: Record<Meal, LocalTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '15:30',
  dinner: '18:30',
};

/** The meal that new entries join. */
export interface MealTarget {
  meal: Meal;
  /** Defaults to the day on which the entries are saved. */
  date?: LocalDate;
}

export function getMealAt(timestamp: Timestamp): Meal {
  const time = toLocalTime(timestamp);
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  return time >= '17:00' && time < '22:00' ? 'dinner' : 'snack';
}

export function toMealItem(entry: FoodEntry): MealItem {
  const { id, updatedAt, meal, at, utcOffsetMinutes, viaVoice, createdAt, ...item } = entry;
  return item;
}

/**
 * Returns the `previousEntries` of a meal to offer again while `entries` has no food. Snack drinks
 * are logged one at a time, so they are not repeated and do not withdraw the offer.
 */
export function listRepeatableEntries(
  entries: readonly FoodEntry[],
  previousEntries: readonly FoodEntry[],
): FoodEntry[] {
  return entries.every(isSnackDrink) ? previousEntries.filter((entry) => !isSnackDrink(entry)) : [];
}

/** Entries share one instant; the store keeps equal instants in the order in which they were added. */
export function createMealEntries(
  items: readonly MealItem[],
  { meal, date }: MealTarget,
  now: Timestamp,
  viaVoice = false,
): EntityFields<'foodEntry'>[] {
  const at = date && date < toLocalDate(now) ? toTimestamp(date, BACKDATED_MEAL_TIMES[meal]) : now;
  return items.map((item) => ({
    ...item,
    meal,
    at,
    utcOffsetMinutes: getUtcOffsetMinutes(at),
    viaVoice,
    createdAt: now,
  }));
}

/** For each of `removedItems`, omits the last item of its food, in the same amount if there is one. */
export function subtractItems(
  items: readonly MealItem[],
  removedItems: readonly MealItem[],
): MealItem[] {
  const reversedItems = [...items].reverse();
  for (const { foodRef, name, grams } of removedItems) {
    const candidates = reversedItems.filter(
      (item) => item.foodRef === foodRef && item.name === name,
    );
    const match = candidates.find((item) => item.grams === grams) ?? candidates[0];
    if (match) reversedItems.splice(reversedItems.indexOf(match), 1);
  }
  return reversedItems.reverse();
}
