import { APP_IDENTIFIER } from '../appLinks';
import type { MeasurementKind, TrackPoint, VitalReading, WorkoutKind } from '../entities';
import type { Timestamp } from '../time';

/** The phone app's bundle id. The watch app's id extends it. */
export const OWN_SOURCE_ID = APP_IDENTIFIER;

export interface SampleOrigin {
  /** The sample's id in the health store. */
  externalId: string;
  /** The source's own id. Unlike `externalId`, it survives a rewrite and is equal on every phone. */
  stableId?: string;
  /** Bundle id or package name of the app that wrote the sample. */
  source: string;
  sourceLabel: string;
  /** Absent when the health store does not know where the sample was taken. */
  utcOffsetMinutes?: number;
}

export interface MeasurementSample extends SampleOrigin {
  kind: MeasurementKind;
  /** In the storage unit of `kind`. */
  value: number;
  measuredAt: Timestamp;
}

export interface VitalSample
  extends SampleOrigin, Partial<Pick<VitalReading, 'diastolicMmHg' | 'glucoseTiming'>> {
  kind: 'bloodPressure' | 'glucose';
  /** Systolic pressure in mmHg, or glucose in mmol/L. */
  value: number;
  measuredAt: Timestamp;
}

export interface TimeInterval {
  start: Timestamp;
  end: Timestamp;
}

export interface ExerciseSample extends SampleOrigin, TimeInterval {
  kind: 'workout';
  type: WorkoutKind;
  /** Narrows `type`, such as "Tennis". */
  activityName?: string;
  pausedSec: number;
  distanceM: number | null;
}

export type HealthSample = MeasurementSample | VitalSample | ExerciseSample;

/** A workout that this app made. `pauses` are ascending and do not overlap. */
export interface CompletedWorkout extends TimeInterval {
  id: string;
  type: WorkoutKind;
  pauses: readonly TimeInterval[];
  distanceM: number | null;
  /** `distanceM` covers only part of the duration. */
  isDistancePartial?: boolean;
  route: readonly TrackPoint[];
}

export function isOwnSource(source: string): boolean {
  return source === OWN_SOURCE_ID || source.startsWith(`${OWN_SOURCE_ID}.`);
}
