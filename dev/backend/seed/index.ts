import type { RecordVersion } from '@cairnwell/core/sync';
import type { Timestamp } from '@cairnwell/core/time';
import { createSeedContext, type SeedGenerator } from './context';
import { generateFood } from './food';
import { generateMedication } from './medication';
import { generateMovement } from './movement';
import { generateProfile } from './profile';
import { generateSupply } from './supply';
import { generateSymptoms } from './symptoms';
import { generateWater } from './water';
import { generateWeight } from './weight';
import { generateWellbeing } from './wellbeing';

const HISTORY_GENERATORS: Record<string, SeedGenerator> = {
  food: generateFood,
  medication: generateMedication,
  supply: generateSupply,
  movement: generateMovement,
  water: generateWater,
  weight: generateWeight,
  wellbeing: generateWellbeing,
  symptoms: generateSymptoms,
};

/** Deterministic for equal arguments. A `dayCount` of 0 yields only the profile. */
export function generateSeedVersions(dayCount: number, now: Timestamp): RecordVersion[] {
  const generators = { profile: generateProfile, ...(dayCount > 0 && HISTORY_GENERATORS) };
  return Object.entries(generators).flatMap(([namespace, generateVersions]) =>
    generateVersions(createSeedContext(namespace, dayCount, now)),
  );
}
