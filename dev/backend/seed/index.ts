import type { RecordVersion } from '@cairnwell/core/sync';
import type { Timestamp } from '@cairnwell/core/time';
import { createSeedContext, type SeedGenerator } from './context';
import { generateFood } from './food';
import { generateMedication } from './medication';
import { generateMovement } from './movement';
import { generateOtherMedicines } from './otherMedicines';
import { generateProfile } from './profile';
import { generateSupply } from './supply';
import { generateSymptoms } from './symptoms';
import { generateVitals } from './vitals';
import { generateWater } from './water';
import { generateWeeklyNotes } from './weeklyNotes';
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
  weeklyNotes: generateWeeklyNotes,
};

/** For the trackers that are off by default. */
const OPTIONAL_GENERATORS: Record<string, SeedGenerator> = {
  otherMedicines: generateOtherMedicines,
  vitals: generateVitals,
};

/** Deterministic for equal arguments. A `dayCount` of 0 yields only the profile. */
export function generateSeedVersions(
  dayCount: number,
  now: Timestamp,
  hasAllTrackers = false,
): RecordVersion[] {
  const generators: Record<string, SeedGenerator> = {
    profile: (context) => generateProfile(context, hasAllTrackers),
    ...(dayCount > 0 && HISTORY_GENERATORS),
    ...(dayCount > 0 && hasAllTrackers && OPTIONAL_GENERATORS),
  };
  return Object.entries(generators).flatMap(([namespace, generateVersions]) =>
    generateVersions(createSeedContext(namespace, dayCount, now)),
  );
}
