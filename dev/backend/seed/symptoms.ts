import { getDoseDate } from '@cairnwell/core/medication';
import type { RecordVersion } from '@cairnwell/core/sync';
import { addDays, getUtcOffsetMinutes, toTimestamp } from '@cairnwell/core/time';
import { createVersion, type SeedContext } from './context';
import { listTakenDoses } from './takenDoses';

const MODERATE_PROBABILITY = 0.25;
/** `other` is the user's own symptom. */
const PATTERNS = [
  { symptom: 'injectionSiteReaction', dayOffset: 0, time: '18:05', probability: 0.15, note: null },
  { symptom: 'nausea', dayOffset: 1, time: '11:20', probability: 0.5, note: null },
  { symptom: 'burping', dayOffset: 2, time: '20:10', probability: 0.4, note: 'After dinner.' },
  { symptom: 'other', dayOffset: 3, time: '07:45', probability: 0.3, note: null },
] as const;

/** Timed symptoms in the days after each dose, and one of the user's own. */
export function generateSymptoms(context: SeedContext): RecordVersion[] {
  const { createId, getRandom, now } = context;
  const customSymptom = createVersion('customSymptom', {
    id: createId(),
    updatedAt: 1,
    name: 'Dry mouth',
  });
  const entries = listTakenDoses(context).flatMap((dose) =>
    PATTERNS.flatMap(({ symptom, dayOffset, time, probability, note }) => {
      const at = toTimestamp(addDays(getDoseDate(dose), dayOffset), time);
      if (at > now || getRandom() >= probability) return [];
      return createVersion('symptomEntry', {
        id: createId(),
        updatedAt: at,
        symptom,
        customSymptomId: symptom === 'other' ? customSymptom.id : null,
        severity: getRandom() < MODERATE_PROBABILITY ? 'moderate' : 'mild',
        at,
        utcOffsetMinutes: getUtcOffsetMinutes(at),
        note,
      });
    }),
  );
  return [customSymptom, ...entries];
}
