import { sumBy } from 'es-toolkit/math/sumBy';
import type { VolumeUnit } from '../entities';
import { convertMlToVolume, convertVolumeToMl, ML_PER_FLUID_OUNCE } from '../units/volume';

/**
 * An amount that was typed in fl oz counts with its exact volume, since in stored whole ml 8 × 8 fl oz
 * is 63.9 fl oz. Any other amount, such as a 200 ml glass, counts as stored.
 */
export function sumWaterMl(drinks: readonly { ml: number }[], unit: VolumeUnit): number {
  const totalMl = sumBy(drinks, ({ ml }) => {
    const exactMl = unit === 'ml' ? ml : convertMlToVolume(ml, unit) * ML_PER_FLUID_OUNCE;
    return Math.round(exactMl) === ml ? exactMl : ml;
  });
  return Math.round(totalMl);
}

/** The difference of both figures as `unit` displays them, or 0 once the goal is reached. */
export function calculateRemainingMl(totalMl: number, goalMl: number, unit: VolumeUnit): number {
  const amount = convertMlToVolume(goalMl, unit) - convertMlToVolume(totalMl, unit);
  return Math.max(0, convertVolumeToMl(amount, unit));
}
