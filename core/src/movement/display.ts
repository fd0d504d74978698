import type { Profile } from '../entities';
import { formatNumber } from '../numbers';

export type DistanceUnit = 'mi' | 'km';

export const METRES_PER_UNIT: Record<DistanceUnit, number> = { mi: 1609.344, km: 1000 };

/** Below this distance, GPS error dominates a pace or speed. */
const MIN_PACE_DISTANCE_M = 50;

/** Unless they choose, people who weigh themselves in stones also measure distance in miles. */
export function getDistanceUnit({
  distanceUnit,
  weightUnit,
}: Pick<Profile, 'distanceUnit' | 'weightUnit'>): DistanceUnit {
  return distanceUnit ?? (weightUnit === 'kg' ? 'km' : 'mi');
}

/** Returns "3.11 mi", with a no-break space. */
export function formatDistance(
  distanceM: number,
  unit: DistanceUnit,
  fractionDigitCount = 2,
): string {
  return `${formatNumber(distanceM / METRES_PER_UNIT[unit], fractionDigitCount)}\u00A0${unit}`;
}

/** Returns "4:05" or "1:04:05". */
export function formatStopwatch(durationSec: number): string {
  const totalSec = Math.floor(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns "40 sec", "32 min", "2 h" or "1 h 5 min". */
export function formatDuration(durationSec: number): string {
  if (durationSec > 0 && durationSec < 60) return `${Math.floor(durationSec)} sec`;
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "9:39 /mi", or null when the distance is too short. */
export function formatPace(
  distanceM: number,
  durationSec: number,
  unit: DistanceUnit,
): string | null {
  if (distanceM < MIN_PACE_DISTANCE_M || durationSec <= 0) return null;
  return `${formatStopwatch(Math.round((durationSec * METRES_PER_UNIT[unit]) / distanceM))} /${unit}`;
}

/** Returns "12.4 mph", or null when the distance is too short. */
export function formatSpeed(
  distanceM: number,
  durationSec: number,
  unit: DistanceUnit,
): string | null {
  if (distanceM < MIN_PACE_DISTANCE_M || durationSec <= 0) return null;
  const speed = distanceM / METRES_PER_UNIT[unit] / (durationSec / 3600);
  return `${formatNumber(speed, 1)} ${unit === 'mi' ? 'mph' : 'km/h'}`;
}
