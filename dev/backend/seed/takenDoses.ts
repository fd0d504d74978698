import { doseEntrySchema, type DoseEntry } from '@cairnwell/core/entities';
import { createSeedContext, type SeedContext } from './context';
import { generateMedication } from './medication';

/** Returns the taken doses of the seeded history, oldest first. */
export function listTakenDoses({ dayCount, now }: SeedContext): DoseEntry[] {
  return generateMedication(createSeedContext('medication', dayCount, now))
    .filter(({ entity }) => entity === 'doseEntry')
    .map(({ record }) => doseEntrySchema.parse(record))
    .filter(({ status }) => status === 'taken');
}
