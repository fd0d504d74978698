import type { WeightUnit } from '../entities';
import { calculateMinGoalWeightKg } from '../progress/goalWeight';
import { convertKgToPounds, convertStonesToKg, formatBodyWeight, KG_PER_STONE } from '../units';

/** Rounds up to 0.1 kg or a whole pound, so that typing the suggested weight is accepted. */
function formatMinGoalWeight(heightCm: number, unit: WeightUnit): string {
  const minKg = calculateMinGoalWeightKg(heightCm);
  if (unit === 'kg') return formatBodyWeight(Math.ceil(minKg * 10) / 10, unit);
  const pounds = Math.ceil(convertKgToPounds(minKg % KG_PER_STONE));
  return formatBodyWeight(convertStonesToKg(Math.floor(minKg / KG_PER_STONE), pounds), unit);
}

export function formatGoalFloorMessage(heightCm: number, unit: WeightUnit): string {
  return `For your height, Cairnwell supports goals of ${formatMinGoalWeight(heightCm, unit)} or more. If you’re not sure what to aim for, your clinician can help.`;
}
