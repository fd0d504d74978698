import {
  deriveRecordId,
  MAX_ROUTE_POINT_COUNT,
  MEASUREMENT_RANGES,
  trackPointSchema,
  vitalReadingSchema,
  weightReadingSchema,
  workoutSchema,
  type TrackPoint,
  type SourceSetting,
  type VitalReading,
  type WeightReading,
  type Workout,
} from '../entities';
import { isEstimatedKind } from '../measurements';
import { downsampleRoute } from '../movement/route';
import { roundTo } from '../numbers';
import { getUtcOffsetMinutes, type Timestamp } from '../time';
import { isPlausibleVital } from '../vitals/ranges';
import { downsampleSensorReadings } from '../vitals/sensorReadings';
import {
  isOwnSource,
  type HealthSample,
  type MeasurementSample,
  type ExerciseSample,
  type VitalSample,
} from './samples';
import { findSourceSetting } from './sources';

export interface SampleImportPlan {
  readings: WeightReading[];
  vitals: VitalReading[];
  workouts: Workout[];
  /** Samples that fail validation, such as a weight outside the allowed range. */
  skippedCount: number;
  /** By the id of a disabled setting, the time of the oldest sample that it excluded. */
  earliestExcludedTimes: Record<string, Timestamp>;
}

/** The id is equal on every device, so that a sample is stored once and its tombstone holds. */
function createRecordIdentity({
  source,
  kind,
  externalId,
  stableId,
  sourceLabel,
}: HealthSample): Pick<Workout, 'id' | 'updatedAt' | 'sourceLabel'> {
  return {
    id: deriveRecordId(source, kind, stableId || externalId),
    updatedAt: 0,
    sourceLabel: sourceLabel.trim() || source,
  };
}

function parseMeasurementSample(sample: MeasurementSample): WeightReading | undefined {
  return weightReadingSchema.safeParse({
    ...sample,
    ...createRecordIdentity(sample),
    value: roundTo(sample.value, 3),
    correctedValue: null,
    originalMeasuredAt: null,
    unit: MEASUREMENT_RANGES[sample.kind].unit,
    utcOffsetMinutes: sample.utcOffsetMinutes ?? getUtcOffsetMinutes(sample.measuredAt),
    hasTime: true,
    isEstimate: isEstimatedKind(sample.kind),
    importBatchId: null,
  } satisfies WeightReading).data;
}

function parseVitalSample(sample: VitalSample): VitalReading | undefined {
  const reading = vitalReadingSchema.safeParse({
    ...sample,
    ...createRecordIdentity(sample),
    value: roundTo(sample.value, 3),
    diastolicMmHg: sample.diastolicMmHg ?? null,
    pulseBpm: null,
    glucoseTiming: sample.glucoseTiming ?? null,
    utcOffsetMinutes: sample.utcOffsetMinutes ?? getUtcOffsetMinutes(sample.measuredAt),
    note: null,
    original: null,
  } satisfies VitalReading).data;
  return reading && isPlausibleVital(reading) ? reading : undefined;
}

function parseWorkoutSample(sample: ExerciseSample): Workout | undefined {
  return workoutSchema.safeParse({
    ...sample,
    ...createRecordIdentity(sample),
    utcOffsetMinutes: sample.utcOffsetMinutes ?? getUtcOffsetMinutes(sample.start),
    activityName: sample.activityName ?? null,
    isDistancePartial: false,
    isSeparate: false,
    exercises: [],
    original: null,
    savedToHealth: true,
  } satisfies Workout).data;
}

function parseSample(sample: HealthSample): WeightReading | VitalReading | Workout | undefined {
  switch (sample.kind) {
    case 'workout':
      return parseWorkoutSample(sample);
    case 'bloodPressure':
    case 'glucose':
      return parseVitalSample(sample);
    default:
      return parseMeasurementSample(sample);
  }
}

/** Converts `samples` to records, omitting this app's own and those of a disabled source or period. */
export function planSampleImport(
  samples: readonly HealthSample[],
  settings: readonly SourceSetting[],
  previousExcludedTimes: SampleImportPlan['earliestExcludedTimes'] = {},
): SampleImportPlan {
  const earliestExcludedTimes = { ...previousExcludedTimes };
  const plan: SampleImportPlan = {
    readings: [],
    vitals: [],
    workouts: [],
    skippedCount: 0,
    earliestExcludedTimes,
  };
  for (const sample of samples) {
    if (isOwnSource(sample.source)) continue;
    const setting = findSourceSetting(settings, sample.source, sample.kind);
    const time = sample.kind === 'workout' ? sample.start : sample.measuredAt;
    if (setting?.importEnabled === false) {
      earliestExcludedTimes[setting.id] = Math.max(
        0,
        Math.min(time, earliestExcludedTimes[setting.id] ?? time),
      );
      continue;
    }
    // Release 1.0.0 enables a setting without closing its period.
    if (
      setting?.disabledPeriods.some(
        ({ start, end }) => time >= start && time < (end ?? setting.updatedAt),
      )
    )
      continue;
    const record = parseSample(sample);
    if (!record) plan.skippedCount += 1;
    else if ('diastolicMmHg' in record) plan.vitals.push(record);
    else if ('kind' in record) plan.readings.push(record);
    else plan.workouts.push(record);
  }
  return { ...plan, vitals: downsampleSensorReadings(plan.vitals) };
}

/** Returns the valid points of an imported route in time order, within the stored size limit. */
export function normalizeRoute(points: readonly TrackPoint[]): TrackPoint[] {
  const validPoints = points.filter((point) => trackPointSchema.safeParse(point).success);
  return downsampleRoute(
    validPoints.sort((first, second) => first[2] - second[2]),
    MAX_ROUTE_POINT_COUNT,
  );
}
