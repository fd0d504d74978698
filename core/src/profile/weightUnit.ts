import type { Profile, WeightUnit } from '../entities';
import { getDistanceUnit } from '../movement';

type Units = Pick<Profile, 'weightUnit' | 'distanceUnit'>;

/** Also stores the distance unit in use, which follows the weight unit while it is null. */
export function buildWeightUnitPatch(profile: Units, weightUnit: WeightUnit): Partial<Units> {
  return profile.distanceUnit
    ? { weightUnit }
    : { weightUnit, distanceUnit: getDistanceUnit(profile) };
}
