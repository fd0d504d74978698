import type { MealItem } from '@cairnwell/core/entities';
import { sumKcal } from '@cairnwell/core/food';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatGrams, formatKcal } from '@cairnwell/core/units';
import { joinDetails } from '@/i18n/common';
import { foodText } from '@/i18n/food';

/** Returns the initial text of a number field; an absent value is blank. */
export function formatAmountInput(amount: number | null | undefined): string {
  return amount === null || amount === undefined ? '' : String(amount);
}

function formatProtein({ proteinG }: MealItem): string {
  return proteinG === null
    ? foodText.day.unknownProtein
    : foodText.day.formatProtein(formatGrams(proteinG, proteinG < 1 ? 1 : 0));
}

/** Returns "2 biscuits · 4 g protein". */
export function formatItemDetails(item: MealItem): string {
  return joinDetails(item.portionLabel, formatProtein(item), item.isEstimate && foodText.estimate);
}

/** Returns "136 kcal · 4 g protein". */
export function formatItemNutrition(item: MealItem): string {
  return joinDetails(
    formatKcal(item.kcal),
    formatProtein(item),
    item.isEstimate && foodText.estimate,
  );
}

/** Returns "Kilnside · 1 serving · 199 kcal · 5 g protein", which never wraps after a number. */
export function formatSuggestionDetails(item: MealItem, brand: string | null | undefined): string {
  return joinDetails(brand, item.portionLabel, formatItemNutrition(item)).replace(
    /(\d) /g,
    '$1\u00a0',
  );
}

/** Returns what follows a day's calories: "of 1,500 kcal", or "kcal" without a goal. */
export function formatKcalSuffix(kcalGoal: number | null): string {
  return kcalGoal === null ? 'kcal' : foodText.day.formatKcalGoal(formatKcal(kcalGoal));
}

/** Returns "45 g", or "330 ml" for a drink. */
export function formatMetricAmount({ isDrink }: { isDrink: boolean }, grams: number): string {
  return `${formatNumber(grams, 1)} ${isDrink ? 'ml' : 'g'}`;
}

/** Returns "3 foods · 318 kcal". */
export function formatItemsSummary(items: readonly MealItem[]): string {
  return joinDetails(foodText.formatFoodCount(items.length), formatKcal(sumKcal(items)));
}

export function formatItemNames(items: readonly MealItem[]): string {
  return items.map((item) => item.name).join(', ');
}
