import { DEFAULT_PROFILE, TRACKERS } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import { DAY_MS } from '@cairnwell/core/time';
import { createVersion, type SeedContext } from './context';

export function generateProfile(
  { dayCount, now }: SeedContext,
  hasAllTrackers: boolean,
): RecordVersion[] {
  return [
    createVersion('profile', {
      ...DEFAULT_PROFILE,
      updatedAt: now - dayCount * DAY_MS,
      displayName: 'Sam',
      heightCm: 170.18,
      goalWeightKg: 76.2,
      proteinGoalG: 90,
      fibreGoalG: 30,
      weeklyExerciseMinutes: 150,
      weeklyStrengthSessions: 2,
      weightUnit: 'stLb',
      ...(hasAllTrackers && { enabledFeatures: [...TRACKERS] }),
    }),
  ];
}
