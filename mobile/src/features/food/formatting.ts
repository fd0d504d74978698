import type { MealItem } from '@cairnwell/core/entities';
import { sumKcal } from '@cairnwell/core/food';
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

/** Returns "3 foods · 318 kcal". */
export function formatItemsSummary(items: readonly MealItem[]): string {
  return joinDetails(foodText.formatFoodCount(items.length), formatKcal(sumKcal(items)));
}

export function formatItemNames(items: readonly MealItem[]): string {
  return items.map((item) => item.name).join(', ');
}
