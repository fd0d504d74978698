import type { Workout } from '../entities';
import { SECOND_MS } from '../time';

/** Excludes pauses. */
export function getWorkoutDurationSec({
  start,
  end,
  pausedSec,
}: Pick<Workout, 'start' | 'end' | 'pausedSec'>): number {
  return Math.floor((end - start) / SECOND_MS) - pausedSec;
}
