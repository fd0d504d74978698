import { deriveRecordId } from '@cairnwell/core/entities';
import { createWorkoutFields } from '@cairnwell/core/movement';
import type { StrengthSet } from '@cairnwell/core/strength';
import type { RecordVersion } from '@cairnwell/core/sync';
import {
  countDaysBetween,
  getIsoWeekday,
  getUtcOffsetMinutes,
  MINUTE_MS,
  toLocalDate,
  toTimestamp,
} from '@cairnwell/core/time';
import { createVersion, DEMO_DAY_COUNT, listSeedDates, type SeedContext } from './context';

const CUSTOM_EXERCISE = {
  id: deriveRecordId('customExercise', 'kettlebell swing'),
  name: 'Kettlebell swing',
};
const LOAD_INCREMENT_KG = 1.25;

/** By ISO weekday. */
const SESSION_TEMPLATES: Partial<
  Record<number, { id: string; name: string; finalLoadKg?: number }[]>
> = {
  2: [
    { id: 'squat', name: 'Squat', finalLoadKg: 12.5 },
    { id: 'row', name: 'Row', finalLoadKg: 8.75 },
    { id: 'pressUp', name: 'Press-up' },
  ],
  5: [
    { id: 'deadlift', name: 'Deadlift', finalLoadKg: 25 },
    { id: 'shoulderPress', name: 'Shoulder press', finalLoadKg: 7.5 },
    { ...CUSTOM_EXERCISE, finalLoadKg: 10 },
  ],
};

/** `progress` runs from 0.4 at the start of the demo period to 1 today. */
function generateSets(finalLoadKg: number | undefined, progress: number): StrengthSet[] {
  return Array.from({ length: 3 }, (_, index) =>
    finalLoadKg === undefined
      ? { repetitionCount: Math.round(12 * progress) - index, loadKg: null }
      : {
          repetitionCount: 10,
          loadKg: Math.round((finalLoadKg * progress) / LOAD_INCREMENT_KG) * LOAD_INCREMENT_KG,
        },
  );
}

/** Two strength sessions a week, with rising loads. */
export function generateStrengthSessions(context: SeedContext): RecordVersion[] {
  const { now, createId } = context;
  const sessions = listSeedDates(context).flatMap((date) => {
    const template = SESSION_TEMPLATES[getIsoWeekday(date)];
    const ageDays = countDaysBetween(date, toLocalDate(now));
    const start = toTimestamp(date, '18:15');
    const end = start + (25 + (ageDays % 9)) * MINUTE_MS;
    if (!template || end > now) return [];
    const progress = 1 - 0.6 * Math.min(ageDays / DEMO_DAY_COUNT, 1);
    return createVersion('workout', {
      id: createId(),
      updatedAt: end,
      ...createWorkoutFields(
        { type: 'strength', start, end, pauses: [], distanceM: null },
        getUtcOffsetMinutes(start),
      ),
      exercises: template.map(({ id, name, finalLoadKg }) => ({
        exerciseId: id,
        name,
        sets: generateSets(finalLoadKg, progress),
      })),
    });
  });
  const [firstSession] = sessions;
  if (!firstSession) return [];
  return [
    createVersion('customExercise', { ...CUSTOM_EXERCISE, updatedAt: firstSession.updatedAt }),
    ...sessions,
  ];
}
