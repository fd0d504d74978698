import { getRecordDate, type FoodEntry, type VolumeUnit } from '@cairnwell/core/entities';
import { isSnackDrink, sumKcal, sumNutrient } from '@cairnwell/core/food';
import { formatDrinkVolume, formatGrams, formatKcal } from '@cairnwell/core/units';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Coffee from 'lucide-react-native/icons/coffee';
import { trackerIcons } from '@/design';
import type { DiaryEntry, TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { foodText, mealNames } from '@/i18n/food';
import { logText } from '@/i18n/log';

const icon = trackerIcons.food;

function formatMealProtein(entries: readonly FoodEntry[]): string | null {
  const { grams, isPartial } = sumNutrient(entries, 'proteinG');
  if (grams === null) return null;
  const protein = foodText.day.formatProtein(formatGrams(grams, 0));
  return isPartial ? logText.formatAtLeast(protein) : protein;
}

function createBaseEntry(entry: FoodEntry): Pick<DiaryEntry, 'id' | 'time' | 'href'> {
  return {
    id: entry.id,
    time: { timestamp: entry.at, utcOffsetMinutes: entry.utcOffsetMinutes },
    href: { pathname: '/food', params: { date: getRecordDate('foodEntry', entry) } },
  };
}

/** `entries` are those of one meal on one date, oldest first. */
function createMealEntry(entries: readonly FoodEntry[]): DiaryEntry | [] {
  const [firstEntry] = entries;
  if (!firstEntry) return [];
  return {
    ...createBaseEntry(firstEntry),
    icon,
    title: mealNames[firstEntry.meal],
    details: joinDetails(formatKcal(sumKcal(entries)), formatMealProtein(entries)),
  };
}

/** Drinks between meals are spread over the day, so each has its own row. */
function createDrinkEntry(entry: FoodEntry, unit: VolumeUnit): DiaryEntry {
  return {
    ...createBaseEntry(entry),
    icon: Coffee,
    title: entry.name,
    details: joinDetails(formatDrinkVolume(entry.fluidMl ?? 0, unit), formatKcal(entry.kcal)),
  };
}

export const foodLog: TrackerLog = {
  tiles: [
    {
      title: trackerNames.food,
      icon,
      getHref: (date) => ({ pathname: '/food/search', params: { date } }),
    },
  ],
  links: [
    { title: trackerNames.food, icon, href: '/food' },
    { title: foodText.recipes, icon: ChefHat, href: '/recipes' },
  ],
  entities: ['foodEntry'],
  listEntries(getRecords, { volumeUnit }) {
    const [drinks, foods] = partition(getRecords('foodEntry'), isSnackDrink);
    const meals = groupBy(foods, (entry) => getRecordDate('foodEntry', entry) + entry.meal);
    return [
      ...drinks.map((entry) => createDrinkEntry(entry, volumeUnit)),
      ...Object.values(meals).flatMap(createMealEntry),
    ];
  },
};
