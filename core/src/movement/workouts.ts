import { group } from 'd3-array';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { EntityFields, TrackPoint, Workout, WorkoutKind } from '../entities';
import type { CompletedWorkout, TimeInterval } from '../health/samples';
import { addDays, getWeekStart, SECOND_MS, toLocalDate, type LocalDate } from '../time';
import { getWorkoutDurationSec } from './duration';
import { mergeOverlappingWorkouts, type MergedWorkout } from './overlaps';

export interface WorkoutTotals {
  workoutCount: number;
  strengthCount: number;
  durationSec: number;
  /** Null when no workout has a known distance. */
  distanceM: number | null;
}

export interface WorkoutWeek {
  weekStart: LocalDate;
  /** Newest first. */
  workouts: MergedWorkout[];
}

export function isDistanceActivity(type: WorkoutKind): boolean {
  return type !== 'strength' && type !== 'class' && type !== 'yoga';
}

export function getWorkoutDate(workout: Workout): LocalDate {
  return toLocalDate(workout.start, workout.utcOffsetMinutes);
}

export function sumPausedSec(pauses: readonly TimeInterval[]): number {
  return Math.floor(sumBy(pauses, ({ start, end }) => end - start) / SECOND_MS);
}

/** Returns the non-empty intervals between `pauses`. */
export function listActiveIntervals({
  start,
  end,
  pauses,
}: Pick<CompletedWorkout, 'start' | 'end' | 'pauses'>): TimeInterval[] {
  return [start, ...pauses.map((pause) => pause.end)]
    .map((intervalStart, index) => ({ start: intervalStart, end: pauses[index]?.start ?? end }))
    .filter((interval) => interval.end > interval.start);
}

/** Counts a workout from several sources once. */
export function calculateWorkoutTotals(records: readonly Workout[]): WorkoutTotals {
  const workouts = mergeOverlappingWorkouts(records);
  return {
    workoutCount: workouts.length,
    strengthCount: workouts.filter(({ type }) => type === 'strength').length,
    durationSec: sumBy(workouts, getWorkoutDurationSec),
    distanceM: workouts.some(({ distanceM }) => distanceM !== null)
      ? sumBy(workouts, ({ distanceM }) => distanceM ?? 0)
      : null,
  };
}

/** Weeks start on Monday; the newest comes first. */
export function groupWorkoutsByWeek(workouts: readonly Workout[]): WorkoutWeek[] {
  const groups = group(mergeOverlappingWorkouts(workouts).reverse(), (workout) =>
    getWeekStart(getWorkoutDate(workout)),
  );
  return [...groups].map(([weekStart, weekWorkouts]) => ({ weekStart, workouts: weekWorkouts }));
}

export function createWorkoutFields(
  {
    type,
    start,
    end,
    pauses,
    distanceM,
    isDistancePartial = false,
  }: Omit<CompletedWorkout, 'id' | 'route'>,
  utcOffsetMinutes: number,
): EntityFields<'workout'> {
  return {
    type,
    start,
    end,
    utcOffsetMinutes,
    pausedSec: sumPausedSec(pauses),
    distanceM,
    isDistancePartial,
    savedToHealth: false,
    source: 'app',
    sourceLabel: null,
    externalId: null,
  };
}

/** Omits a partial distance, from which the health store would derive a false pace. */
export function toExportedWorkout(
  workout: Workout,
  pauses: readonly TimeInterval[],
  route: readonly TrackPoint[],
): CompletedWorkout {
  const { id, type, start, end, pausedSec, original } = workout;
  // An edit can move a workout away from the times of its pauses.
  const finalPauses = pausedSec > 0 ? [{ start: end - pausedSec * SECOND_MS, end }] : [];
  const distanceM = workout.isDistancePartial ? null : workout.distanceM;
  return { id, type, start, end, pauses: original ? finalPauses : pauses, distanceM, route };
}

/** Returns the totals of each day of the week, Monday first. */
export function listDailyWorkoutTotals({
  weekStart,
  workouts,
}: WorkoutWeek): (WorkoutTotals & { date: LocalDate })[] {
  const workoutsByDate = group(workouts, getWorkoutDate);
  return Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    return { date, ...calculateWorkoutTotals(workoutsByDate.get(date) ?? []) };
  });
}
