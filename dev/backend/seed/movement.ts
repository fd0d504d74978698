import type { RecordedWorkoutKind } from '@cairnwell/core/entities';
import {
  deriveDailyStepsId,
  planSampleImport,
  type MeasurementSample,
} from '@cairnwell/core/health';
import { createWorkoutFields } from '@cairnwell/core/movement';
import { roundTo } from '@cairnwell/core/numbers';
import type { RecordVersion } from '@cairnwell/core/sync';
import {
  countDaysBetween,
  getIsoWeekday,
  getUtcOffsetMinutes,
  MINUTE_MS,
  SECOND_MS,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type LocalTime,
} from '@cairnwell/core/time';
import {
  createDemoRoute,
  FITNESS_SOURCE,
  SCALE_SOURCE,
  TODAY_STEP_COUNT,
} from '../../demoHealthData';
import { createVersion, DEMO_DAY_COUNT, listSeedDates, type SeedContext } from './context';
import { generateStrengthSessions } from './strength';

interface WorkoutTemplate {
  type: RecordedWorkoutKind;
  time: LocalTime;
  minutes: number;
  speedMPerSec: number;
  isImported?: true;
}

/** By ISO weekday. */
const WORKOUT_TEMPLATES: Partial<Record<number, WorkoutTemplate>> = {
  1: { type: 'walk', time: '07:30', minutes: 28, speedMPerSec: 1.35 },
  2: { type: 'walk', time: '12:30', minutes: 20, speedMPerSec: 1.3, isImported: true },
  3: { type: 'run', time: '18:00', minutes: 24, speedMPerSec: 2.2 },
  6: { type: 'ride', time: '10:00', minutes: 42, speedMPerSec: 4.6, isImported: true },
  7: { type: 'walk', time: '14:00', minutes: 50, speedMPerSec: 1.3 },
};
const WORKOUT_PROBABILITY = 0.75;
/** Within this many days, no workout is missed and each has a route. */
const RECENT_DAY_COUNT = 10;
const ROUTE_POINT_COUNT = 160;
const SCALE_WEEKDAY = 7;

function generateWorkout(
  { now, createId, getRandom }: SeedContext,
  date: LocalDate,
  ageDays: number,
): RecordVersion[] {
  const template = WORKOUT_TEMPLATES[getIsoWeekday(date)];
  const isRecent = ageDays <= RECENT_DAY_COUNT;
  if (!template || (!isRecent && getRandom() >= WORKOUT_PROBABILITY)) return [];
  const durationSec = Math.round(template.minutes * 60 * (0.85 + getRandom() * 0.4));
  const start = toTimestamp(date, template.time) + Math.floor(getRandom() * 25) * MINUTE_MS;
  const end = start + durationSec * SECOND_MS;
  if (end > now) return [];
  const distanceM = Math.round(durationSec * template.speedMPerSec * (0.95 + getRandom() * 0.1));
  const identity = { id: createId(), updatedAt: end };
  const workout = createVersion('workout', {
    ...identity,
    ...createWorkoutFields(
      { type: template.type, start, end, pauses: [], distanceM },
      getUtcOffsetMinutes(start),
    ),
    ...(template.isImported && { ...FITNESS_SOURCE, externalId: createId(), savedToHealth: true }),
  });
  if (!isRecent) return [workout];
  const points = createDemoRoute({ start, end }, distanceM, ROUTE_POINT_COUNT, ageDays);
  return [workout, createVersion('workoutRoute', { ...identity, points })];
}

function generateScaleReadings(
  { createId, getRandom }: SeedContext,
  date: LocalDate,
  ageDays: number,
): RecordVersion[] {
  if (getIsoWeekday(date) !== SCALE_WEEKDAY || ageDays === 0) return [];
  const age = Math.min(ageDays / DEMO_DAY_COUNT, 1);
  const samples = (
    [
      { kind: 'bodyFat', value: 33.4 + 7 * age },
      { kind: 'leanMass', value: 58.6 + 4.5 * age },
    ] as const
  ).map(({ kind, value }): MeasurementSample => ({
    ...SCALE_SOURCE,
    externalId: createId(),
    kind,
    value: roundTo(value + getRandom() * 0.6, 1),
    measuredAt: toTimestamp(date, '08:10'),
  }));
  return planSampleImport(samples, []).readings.map((reading) =>
    createVersion('weightReading', reading),
  );
}

function generateSteps({ now }: SeedContext, date: LocalDate, ageDays: number): RecordVersion {
  const trend = 7200 - 2600 * Math.min(ageDays / DEMO_DAY_COUNT, 1);
  const variation = 1500 * Math.sin(ageDays * 2.3) + 900 * Math.sin(ageDays * 0.9);
  return createVersion('dailySteps', {
    id: deriveDailyStepsId(date),
    updatedAt: Math.min(now, toTimestamp(date, '22:00')),
    date,
    stepCount: ageDays === 0 ? TODAY_STEP_COUNT : Math.round(trend + variation),
  });
}

/** Up to seven workouts a week, daily steps, and weekly body composition from connected scales. */
export function generateMovement(context: SeedContext): RecordVersion[] {
  const dailyVersions = listSeedDates(context).flatMap((date) => {
    const ageDays = countDaysBetween(date, toLocalDate(context.now));
    return [
      ...generateWorkout(context, date, ageDays),
      generateSteps(context, date, ageDays),
      ...generateScaleReadings(context, date, ageDays),
    ];
  });
  return [...dailyVersions, ...generateStrengthSessions(context)];
}
