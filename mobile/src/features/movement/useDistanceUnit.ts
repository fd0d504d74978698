import { getDistanceUnit, type DistanceUnit } from '@cairnwell/core/movement';
import { useProfile } from '@/data';

export function useDistanceUnit(): DistanceUnit {
  return getDistanceUnit(useProfile());
}
