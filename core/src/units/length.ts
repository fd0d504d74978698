import type { WeightUnit } from '../entities';
import { formatNumber, roundTo } from '../numbers';

const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export function convertInchesToCm(inches: number): number {
  return roundTo(inches * CM_PER_INCH, 4);
}

export function convertCmToInches(cm: number): number {
  return cm / CM_PER_INCH;
}

export function convertFeetToCm(feet: number, inches = 0): number {
  return convertInchesToCm(feet * INCHES_PER_FOOT + inches);
}

/** Returns whole feet and `inches` below 12, to 0.1 in. */
export function splitIntoFeetAndInches(cm: number): { feet: number; inches: number } {
  const totalInches = roundTo(convertCmToInches(cm), 1);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundTo(totalInches - feet * INCHES_PER_FOOT, 1) };
}

/** Returns "168 cm" or "5 ft 6 in". Lengths are imperial for those who weigh in stones. */
export function formatBodyHeight(cm: number, weightUnit: WeightUnit): string {
  if (weightUnit === 'kg') return `${formatNumber(cm, 1)} cm`;
  const { feet, inches } = splitIntoFeetAndInches(cm);
  return `${feet} ft ${inches} in`;
}
