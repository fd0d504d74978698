import { maxBy } from 'es-toolkit/array/maxBy';
import type { Workout, WorkoutKind } from '../entities';
import { SECOND_MS } from '../time';
import { getWorkoutDurationSec } from './duration';

/** Of the shorter workout. */
const MIN_OVERLAP_RATIO = 0.5;
/** A record with this share of another's duration covers the same workout. */
const FULL_COVERAGE_RATIO = 0.8;
/** Sources disagree about the type within each group. `other` matches every type. */
const RELATED_TYPE_GROUPS: readonly (readonly WorkoutKind[])[] = [
  ['walk', 'run'],
  ['class', 'strength'],
  ['class', 'yoga'],
  ['class', 'ride'],
  ['class', 'swim'],
];

/** One real workout, with the id and times of its primary record. Never store it. */
export interface MergedWorkout extends Workout {
  /** The stored records that describe it, the primary one first. */
  records: [Workout, ...Workout[]];
}

/** Pause times are not stored, so one pause is assumed: activity lies within a duration of each end. */
function isWithinPause(workout: Workout, pausedWorkout: Workout): boolean {
  const durationMs = getWorkoutDurationSec(pausedWorkout) * SECOND_MS;
  return (
    workout.start > pausedWorkout.start + durationMs && workout.end < pausedWorkout.end - durationMs
  );
}

function areTypesCompatible(first: WorkoutKind, second: WorkoutKind): boolean {
  const types = [first, second];
  return (
    first === second ||
    types.includes('other') ||
    RELATED_TYPE_GROUPS.some((group) => types.every((type) => group.includes(type)))
  );
}

/** An edit changes only the primary record, so its original type must still match the others. */
function listTypes({ type, original }: Workout): WorkoutKind[] {
  return original ? [type, original.type] : [type];
}

/** Whether two sources appear to describe one workout. It ignores `isSeparate`. */
export function areWorkoutsOverlapping(first: Workout, second: Workout): boolean {
  const overlapMs = Math.min(first.end, second.end) - Math.max(first.start, second.start);
  return (
    first.source !== second.source &&
    overlapMs >= MIN_OVERLAP_RATIO * Math.min(first.end - first.start, second.end - second.start) &&
    !isWithinPause(first, second) &&
    !isWithinPause(second, first) &&
    listTypes(first).some((type) =>
      listTypes(second).some((other) => areTypesCompatible(type, other)),
    )
  );
}

/** An edited record comes first, then the longest. This app's own wins if it is nearly as long. */
function comparePriority(first: Workout, second: Workout): number {
  const getWeightedDurationSec = (workout: Workout): number =>
    getWorkoutDurationSec(workout) * (workout.externalId === null ? 1 : FULL_COVERAGE_RATIO);
  return (
    Number(Boolean(second.original)) - Number(Boolean(first.original)) ||
    getWeightedDurationSec(second) - getWeightedDurationSec(first) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Unless edited, a strength record decides, so that merging removes no session from the target. */
function findTypeRecord(records: MergedWorkout['records']): Workout {
  const [primary] = records;
  if (primary.original) return primary;
  return (
    records.find(({ type }) => type === 'strength') ??
    records.find(({ type, activityName }) => type !== 'other' || activityName) ??
    primary
  );
}

/** Takes what the primary record lacks from the others. */
function combineRecords(records: MergedWorkout['records']): MergedWorkout {
  const [primary] = records;
  if (records.length === 1) return { ...primary, records };
  const isPartial = (record: Workout): boolean =>
    record.isDistancePartial ||
    getWorkoutDurationSec(record) < FULL_COVERAGE_RATIO * getWorkoutDurationSec(primary);
  const measured = primary.original
    ? primary
    : (records.find((record) => record.distanceM && !isPartial(record)) ??
      maxBy(records, ({ distanceM }) => distanceM ?? 0));
  const { type, activityName } = findTypeRecord(records);
  return {
    ...primary,
    type,
    activityName,
    distanceM: measured.distanceM,
    isDistancePartial: isPartial(measured),
    exercises: records.flatMap(({ exercises }) => exercises),
    records,
  };
}

function mergeCluster(cluster: Workout[]): MergedWorkout[] {
  const groups: MergedWorkout['records'][] = [];
  for (const workout of cluster.sort(comparePriority)) {
    const group = groups.find(
      ([primary]) =>
        !primary.isSeparate && !workout.isSeparate && areWorkoutsOverlapping(primary, workout),
    );
    if (group) group.push(workout);
    else groups.push([workout]);
  }
  return groups.map(combineRecords).sort((first, second) => first.start - second.start);
}

/**
 * Returns each real workout once, in ascending time order. Records of one workout can start on
 * either side of midnight, so pass one more day at each end of a range and filter the result.
 */
export function mergeOverlappingWorkouts(workouts: readonly Workout[]): MergedWorkout[] {
  const clusters: Workout[][] = [];
  let clusterEnd = -Infinity;
  for (const workout of [...workouts].sort((first, second) => first.start - second.start)) {
    if (workout.start >= clusterEnd) clusters.push([]);
    clusters.at(-1)?.push(workout);
    clusterEnd = Math.max(clusterEnd, workout.end);
  }
  return clusters.flatMap(mergeCluster);
}
