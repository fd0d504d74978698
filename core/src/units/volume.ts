import type { VolumeUnit } from '../entities';
import { formatNumber, roundTo } from '../numbers';

/** The imperial fluid ounce. */
export const ML_PER_FLUID_OUNCE = 28.4131;

/** A no-break space keeps "fl oz" on one line. */
export const VOLUME_UNIT_SYMBOLS: Record<VolumeUnit, string> = { ml: 'ml', flOz: 'fl\u00A0oz' };

/** Returns whole millilitres, as they are stored. */
export function convertVolumeToMl(amount: number, unit: VolumeUnit): number {
  return Math.round(unit === 'ml' ? amount : amount * ML_PER_FLUID_OUNCE);
}

/** Returns whole millilitres, or fluid ounces to one decimal place. */
export function convertMlToVolume(ml: number, unit: VolumeUnit): number {
  return unit === 'ml' ? Math.round(ml) : roundTo(ml / ML_PER_FLUID_OUNCE, 1);
}

/** Returns "1,250" or "8.8", without the unit. */
export function formatVolumeAmount(ml: number, unit: VolumeUnit): string {
  return formatNumber(convertMlToVolume(ml, unit), 1);
}

/** Returns "1,250 ml" or "8.8 fl oz". */
export function formatDrinkVolume(ml: number, unit: VolumeUnit): string {
  return `${formatVolumeAmount(ml, unit)} ${VOLUME_UNIT_SYMBOLS[unit]}`;
}
