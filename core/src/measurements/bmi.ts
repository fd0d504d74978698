import { roundTo } from '../numbers';

/** Returns kg/m² to one decimal place. It is shown as a bare number, never with a category. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundTo(weightKg / (heightCm / 100) ** 2, 1);
}
