import { getRecordDate, type FoodEntry } from '@cairnwell/core/entities';
import { sumKcal, sumNutrient } from '@cairnwell/core/food';
import { formatGrams, formatKcal } from '@cairnwell/core/units';
import { groupBy } from 'es-toolkit/array/groupBy';
import ChefHat from 'lucide-react-native/icons/chef-hat';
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

/** `entries` are those of one meal on one date, oldest first. */
function createMealEntry(entries: readonly FoodEntry[]): DiaryEntry | [] {
  const [firstEntry] = entries;
  if (!firstEntry) return [];
  return {
    id: firstEntry.id,
    time: { timestamp: firstEntry.at, utcOffsetMinutes: firstEntry.utcOffsetMinutes },
    icon,
    title: mealNames[firstEntry.meal],
    details: joinDetails(formatKcal(sumKcal(entries)), formatMealProtein(entries)),
    href: { pathname: '/food', params: { date: getRecordDate('foodEntry', firstEntry) } },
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
  listEntries: (getRecords) =>
    Object.values(
      groupBy(getRecords('foodEntry'), (entry) => getRecordDate('foodEntry', entry) + entry.meal),
    ).flatMap(createMealEntry),
};
