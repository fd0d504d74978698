import type { Meal } from '../entities';
import { MEALS } from '../entities/constants';
import { addDays, getIsoWeekday, type LocalDate } from '../time';
import type { MealTarget } from './meals';

const SPOKEN_MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'breakfast|brekkie',
  lunch: 'lunch',
  snack: 'snack',
  dinner: 'dinner|tea|supper',
};
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const DAY_COUNT_WORDS = ['two', 'three', 'four', 'five', 'six'];
/** After these a day dates the food and not the meal: "curry from last night". */
const FOOD_ORIGIN_WORDS = 'from|as|made|cooked|bought|since|(?:day|night) before';

/** True when `transcript` says that it was eaten on `dayPattern`, unlike "yesterday's soup". */
function hasDay(transcript: string, dayPattern: string): boolean {
  const pattern = new RegExp(`\\b((?:${FOOD_ORIGIN_WORDS}) )?(?:${dayPattern})\\b(?!['’]s)`, 'gi');
  return [...transcript.matchAll(pattern)].some(([, originWords]) => originWords === undefined);
}

function listSpokenMeals(transcript: string): Meal[] {
  return MEALS.filter((meal) => {
    const name = `(${SPOKEN_MEAL_NAMES[meal]})`;
    const forms = [
      `(for|at|as) (my |a )?${name}( ?time)?`,
      `^(my )?${name} (yesterday |last night |today )?was`,
      `yesterday (?!tea)${name}( ?time)?`,
    ];
    return new RegExp(`\\b(${forms.join('|')})\\b`, 'i').test(transcript);
  });
}

/** Returns how many days before `today` each day named in `transcript` is. */
function listSpokenDayOffsets(transcript: string, today: LocalDate): number[] {
  const todayIndex = getIsoWeekday(today) - 1;
  const dayOffsets = [
    ['today|tonight|this (?:morning|afternoon|evening)', 0] as const,
    ['yesterday|last night', 1] as const,
    ['day before yesterday|night before last', 2] as const,
    ...DAY_COUNT_WORDS.map(
      (word, index) => [`(?:${word}|${index + 2}) days ago`, index + 2] as const,
    ),
    ...WEEKDAYS.flatMap((weekday, index) => [
      [`on ${weekday}`, (todayIndex - index + 7) % 7] as const,
      [`last ${weekday}`, (todayIndex - index + 7) % 7 || 7] as const,
    ]),
  ].flatMap(([dayPattern, dayOffset]) => (hasDay(transcript, dayPattern) ? dayOffset : []));
  return [...new Set(dayOffsets)];
}

/** Returns the meal and the day that `transcript` names. Either is absent if it names several. */
export function findSpokenTarget(transcript: string, today: LocalDate): Partial<MealTarget> {
  const meals = listSpokenMeals(transcript);
  if (meals.length === 0 && hasDay(transcript, 'last night|yesterday evening'))
    meals.push('dinner');
  if (meals.length === 0 && hasDay(transcript, 'yesterday morning')) meals.push('breakfast');
  const dates = listSpokenDayOffsets(transcript, today).map((offset) => addDays(today, -offset));
  return {
    meal: meals.length === 1 ? meals[0] : undefined,
    date: dates.length === 1 ? dates[0] : undefined,
  };
}
