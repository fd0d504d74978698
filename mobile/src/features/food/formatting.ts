import type { FoodItem } from '@cairnwell/core/entities';
import { sumKcal } from '@cairnwell/core/food';
import { formatNumber } from '@cairnwell/core/numbers';
import { foodText } from '@/i18n/food';

export function joinDetails(...details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

/** Returns the initial text of a number field; an absent value is blank. */
export function formatAmountInput(amount: number | null | undefined): string {
  return amount === null || amount === undefined ? '' : String(amount);
}

function formatProtein({ proteinG }: FoodItem): string {
  return proteinG === null
    ? foodText.day.unknownProtein
    : foodText.day.formatProtein(`${formatNumber(proteinG, proteinG < 1 ? 1 : 0)} g`);
}

/** Returns "2 biscuits · 4 g protein". */
export function formatItemDetails(item: FoodItem): string {
  return joinDetails(item.portionLabel, formatProtein(item), item.isEstimate && foodText.estimate);
}

/** Returns "136 kcal · 4 g protein". */
export function formatItemNutrition(item: FoodItem): string {
  return joinDetails(
    formatKcal(item.kcal),
    formatProtein(item),
    item.isEstimate && foodText.estimate,
  );
}

/** Returns "3 foods · 318 kcal". */
export function formatItemsSummary(items: readonly FoodItem[]): string {
  return joinDetails(foodText.formatFoodCount(items.length), formatKcal(sumKcal(items)));
}

export function formatItemNames(items: readonly FoodItem[]): string {
  return items.map((item) => item.name).join(', ');
}
