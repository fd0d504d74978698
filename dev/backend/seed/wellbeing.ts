import { SYMPTOMS, type Symptom } from '@cairnwell/core/entities';
import { getDoseDate } from '@cairnwell/core/medication';
import { clampNumber } from '@cairnwell/core/numbers';
import type { RecordVersion } from '@cairnwell/core/sync';
import { addDays, toTimestamp } from '@cairnwell/core/time';
import { getCheckinId } from '@cairnwell/core/wellbeing';
import { createVersion, listSeedDates, type SeedContext } from './context';
import { listTakenDoses } from './takenDoses';

interface DayPattern {
  meanMood: number;
  meanEnergy: number;
  meanAppetite: number;
  meanFoodNoise: number;
  symptomProbabilities: Partial<Record<Symptom, number>>;
  notes: readonly string[];
}

const CHECKIN_PROBABILITY = 0.85;
const NOTE_PROBABILITY = 0.2;
const AFTER_DOSE_PATTERN: DayPattern = {
  meanMood: 3.3,
  meanEnergy: 2.5,
  meanAppetite: 1.7,
  meanFoodNoise: 1.5,
  symptomProbabilities: {
    nausea: 0.55,
    fatigue: 0.4,
    constipation: 0.2,
    headache: 0.15,
    heartburn: 0.15,
    diarrhoea: 0.05,
  },
  notes: ['Queasy until lunchtime.', 'Not very hungry today.', 'Had an early night.'],
};
const OTHER_DAY_PATTERN: DayPattern = {
  meanMood: 4,
  meanEnergy: 3.7,
  meanAppetite: 2.9,
  meanFoodNoise: 2.6,
  symptomProbabilities: { nausea: 0.06, fatigue: 0.08, constipation: 0.1, headache: 0.05 },
  notes: ['Long walk along the canal.', 'Slept well.', 'Dinner out with friends.'],
};

/** Check-ins on most days before today, with more symptoms on the two days after a dose. */
export function generateWellbeing(context: SeedContext): RecordVersion[] {
  const { getRandom } = context;
  const doseDates = new Set(listTakenDoses(context).map(getDoseDate));
  const sampleRating = (mean: number): number =>
    clampNumber(Math.round(mean + 2 * getRandom() - 1), 1, 5);
  return listSeedDates(context)
    .slice(0, -1)
    .filter(() => getRandom() < CHECKIN_PROBABILITY)
    .map((date) => {
      const isAfterDose = doseDates.has(addDays(date, -1)) || doseDates.has(addDays(date, -2));
      const { meanMood, meanEnergy, meanAppetite, meanFoodNoise, symptomProbabilities, notes } =
        isAfterDose ? AFTER_DOSE_PATTERN : OTHER_DAY_PATTERN;
      const note = notes[Math.floor(getRandom() * notes.length)] ?? null;
      return createVersion('wellbeingCheckin', {
        id: getCheckinId(date),
        updatedAt: toTimestamp(date, '19:00'),
        date,
        mood: sampleRating(meanMood),
        energy: sampleRating(meanEnergy),
        appetite: sampleRating(meanAppetite),
        foodNoise: sampleRating(meanFoodNoise),
        symptoms: SYMPTOMS.filter((symptom) => getRandom() < (symptomProbabilities[symptom] ?? 0)),
        note: getRandom() < NOTE_PROBABILITY ? note : null,
      });
    });
}
