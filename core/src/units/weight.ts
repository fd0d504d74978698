import type { WeightUnit } from '../entities';
import { formatNumber, roundTo } from '../numbers';

export const KG_PER_POUND = 0.4536;
export const KG_PER_STONE = 6.3503;
export const POUNDS_PER_STONE = 14;

/** Holds a hundredth of a pound (0.004536 kg) exactly. */
const KG_FRACTION_DIGIT_COUNT = 6;
/** 14 lb exceeds 1 st by 0.0001 kg, so a difference across a whole stone is short by 0.00022 lb. */
const FACTOR_MISMATCH_POUNDS = 0.0003;

export function convertPoundsToKg(pounds: number): number {
  return roundTo(pounds * KG_PER_POUND, KG_FRACTION_DIGIT_COUNT);
}

export function convertKgToPounds(kg: number): number {
  return kg / KG_PER_POUND;
}

export function convertStonesToKg(stones: number, pounds = 0): number {
  return roundTo(stones * KG_PER_STONE + pounds * KG_PER_POUND, KG_FRACTION_DIGIT_COUNT);
}

/**
 * Returns whole stones and `pounds` below 14, to 0.1 lb. A value that `convertStonesToKg` made
 * from hundredths, such as a scale's quarter pounds, keeps them.
 */
export function splitIntoStonesAndPounds(kg: number): { stones: number; pounds: number } {
  const stones = Math.floor(kg / KG_PER_STONE);
  const remainder = convertKgToPounds(kg - stones * KG_PER_STONE);
  const isExactInHundredths = roundTo(remainder, 2) === roundTo(remainder, 8);
  const isQuarter = Math.abs(remainder - Math.round(remainder * 4) / 4) < FACTOR_MISMATCH_POUNDS;
  const pounds = roundTo(remainder, isExactInHundredths || isQuarter ? 2 : 1);
  return pounds < POUNDS_PER_STONE ? { stones, pounds } : { stones: stones + 1, pounds: 0 };
}

/** Returns "86.6 kg" or "13 st 9 lb". */
export function formatBodyWeight(kg: number, unit: WeightUnit): string {
  if (unit === 'kg') return `${formatNumber(kg, 1)} kg`;
  const { stones, pounds } = splitIntoStonesAndPounds(kg);
  return `${stones} st ${pounds} lb`;
}

/** Returns the magnitude of `differenceKg` without zero parts: "1.8 kg", "4 lb" or "2 st". */
export function formatWeightDifference(differenceKg: number, unit: WeightUnit): string {
  const kg = Math.abs(differenceKg);
  if (unit === 'kg') return formatBodyWeight(kg, unit);
  // Hundredths are rounded, because "9.11 lb" would read as stones and pounds.
  const parts = splitIntoStonesAndPounds(kg);
  const roundedKg = convertStonesToKg(parts.stones, roundTo(parts.pounds, 1));
  const { stones, pounds } = splitIntoStonesAndPounds(roundedKg);
  if (stones === 0) return `${pounds} lb`;
  // "1 st down" would read as an ordinal.
  return pounds === 0 ? `${stones} stone` : formatBodyWeight(roundedKg, unit);
}

/** Appends the direction of `change` to `magnitudeText`, unless that text has rounded to zero. */
export function formatChange(change: number, magnitudeText: string): string {
  if (Number.parseFloat(magnitudeText) === 0) return 'No change';
  return `${magnitudeText} ${change < 0 ? 'down' : 'up'}`;
}

/** Returns "4 lb down", "1.8 kg up" or "No change". `changeKg` is negative for a loss. */
export function formatWeightChange(changeKg: number, unit: WeightUnit): string {
  return formatChange(changeKg, formatWeightDifference(changeKg, unit));
}
