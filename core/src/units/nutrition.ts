import { formatNumber } from '../numbers';

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

export function formatGrams(grams: number, maxFractionDigitCount = 0): string {
  return `${formatNumber(grams, maxFractionDigitCount)} g`;
}
