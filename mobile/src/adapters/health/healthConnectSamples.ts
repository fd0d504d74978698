import type { ImportKind } from '@cairnwell/core/entities';
import type {
  HealthSample,
  SampleOrigin,
  ExerciseSample,
  VitalSample,
} from '@cairnwell/core/health';
import { sumPausedSec } from '@cairnwell/core/movement';
import {
  aggregateRecord,
  ExerciseSegmentType,
  ExerciseType,
  getChanges,
  readRecords,
  RelationToMeal,
  type Metadata,
  type RecordResult,
} from 'react-native-health-connect';
import * as z from 'zod';
import { androidSourceNames } from '@/i18n/health';
import type { SamplePage } from '@/services';
import { classifyActivity } from './activityTypes';
import { hasPermission } from './healthConnectClient';

type ImportedRecordType =
  'Weight' | 'BodyFat' | 'LeanBodyMass' | 'BloodPressure' | 'BloodGlucose' | 'ExerciseSession';
type ImportedRecord = { [Type in ImportedRecordType]: RecordResult<Type> }[ImportedRecordType];
type ReadOptions = Parameters<typeof readRecords>[1];

interface RecordReader {
  recordType: ImportedRecordType;
  readPage(options: ReadOptions): Promise<{ records: ImportedRecord[]; pageToken?: string }>;
}

const RECORD_READERS: Partial<Record<ImportKind, RecordReader>> = {
  weight: { recordType: 'Weight', readPage: (options) => readRecords('Weight', options) },
  bodyFat: { recordType: 'BodyFat', readPage: (options) => readRecords('BodyFat', options) },
  leanMass: {
    recordType: 'LeanBodyMass',
    readPage: (options) => readRecords('LeanBodyMass', options),
  },
  bloodPressure: {
    recordType: 'BloodPressure',
    readPage: (options) => readRecords('BloodPressure', options),
  },
  glucose: {
    recordType: 'BloodGlucose',
    readPage: (options) => readRecords('BloodGlucose', options),
  },
  workout: {
    recordType: 'ExerciseSession',
    readPage: (options) => readRecords('ExerciseSession', options),
  },
};
const MEASUREMENT_PAGE_SIZE = 200;
/** Each session costs one more request, for its distance, and requests are rate-limited. */
const SESSION_PAGE_SIZE = 50;
const EXERCISE_TYPE_NAMES = new Map<number, string>(
  Object.entries(ExerciseType).map(([name, value]) => [value, name]),
);
const GLUCOSE_TIMINGS = new Map<number, VitalSample['glucoseTiming']>([
  [RelationToMeal.FASTING, 'fasting'],
  [RelationToMeal.BEFORE_MEAL, 'beforeMeal'],
  [RelationToMeal.AFTER_MEAL, 'afterMeal'],
]);
const INACTIVE_SEGMENT_TYPES: readonly number[] = [
  ExerciseSegmentType.PAUSE,
  ExerciseSegmentType.REST,
];

/** `pageToken` is present while the backfill of existing records is unfinished. */
const cursorSchema = z.object({ changesToken: z.string(), pageToken: z.string().optional() });
type Cursor = z.infer<typeof cursorSchema>;

function getSampleOrigin(
  metadata: Metadata | undefined,
  zoneOffset: { totalSeconds: number } | undefined,
): SampleOrigin {
  const source = metadata?.dataOrigin ?? '';
  return {
    externalId: metadata?.id ?? '',
    stableId: metadata?.clientRecordId ?? undefined,
    source,
    sourceLabel: androidSourceNames.get(source) ?? source,
    utcOffsetMinutes: zoneOffset ? Math.round(zoneOffset.totalSeconds / 60) : undefined,
  };
}

async function readSessionDistanceM(
  { startTime, endTime }: RecordResult<'ExerciseSession'>,
  source: string,
): Promise<number | null> {
  const result = await aggregateRecord({
    recordType: 'Distance',
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: [source],
  });
  // The library reports a missing aggregate as zero.
  return result.DISTANCE.inMeters || null;
}

async function toExerciseSample(
  session: RecordResult<'ExerciseSession'>,
  canReadDistance: boolean,
): Promise<ExerciseSample> {
  const origin = getSampleOrigin(session.metadata, session.startZoneOffset);
  const pauses = (session.segments ?? [])
    .filter(({ segmentType }) => INACTIVE_SEGMENT_TYPES.includes(segmentType))
    .map(({ startTime, endTime }) => ({ start: Date.parse(startTime), end: Date.parse(endTime) }));
  return {
    ...origin,
    kind: 'workout',
    ...classifyActivity(EXERCISE_TYPE_NAMES.get(session.exerciseType)),
    start: Date.parse(session.startTime),
    end: Date.parse(session.endTime),
    pausedSec: sumPausedSec(pauses),
    distanceM: canReadDistance ? await readSessionDistanceM(session, origin.source) : null,
  };
}

/** `readRecords` omits `recordType`, so records are distinguished by their fields. */
async function toSample(record: ImportedRecord, canReadDistance: boolean): Promise<HealthSample> {
  if ('exerciseType' in record) return toExerciseSample(record, canReadDistance);
  const fields = {
    ...getSampleOrigin(record.metadata, record.zoneOffset),
    measuredAt: Date.parse(record.time),
  };
  if ('weight' in record) return { ...fields, kind: 'weight', value: record.weight.inKilograms };
  if ('mass' in record) return { ...fields, kind: 'leanMass', value: record.mass.inKilograms };
  if ('systolic' in record) {
    return {
      ...fields,
      kind: 'bloodPressure',
      value: record.systolic.inMillimetersOfMercury,
      diastolicMmHg: record.diastolic.inMillimetersOfMercury,
    };
  }
  if ('level' in record) {
    const glucoseTiming = GLUCOSE_TIMINGS.get(record.relationToMeal);
    return { ...fields, kind: 'glucose', value: record.level.inMillimolesPerLiter, glucoseTiming };
  }
  return { ...fields, kind: 'bodyFat', value: record.percentage };
}

async function createPage(
  records: readonly ImportedRecord[],
  cursor: Cursor,
  hasMore: boolean,
): Promise<SamplePage> {
  const canReadDistance = await hasPermission('read', 'Distance');
  const samples = await Promise.all(records.map((record) => toSample(record, canReadDistance)));
  return { samples, cursor: JSON.stringify(cursor), hasMore };
}

/** The changes token is taken first, so that a record written during the backfill is not missed. */
async function readBackfillPage(reader: RecordReader, cursor?: Cursor): Promise<SamplePage> {
  const changesToken =
    cursor?.changesToken ??
    (await getChanges({ recordTypes: [reader.recordType] })).nextChangesToken;
  const { records, pageToken } = await reader.readPage({
    timeRangeFilter: { operator: 'after', startTime: new Date(0).toISOString() },
    pageSize: reader.recordType === 'ExerciseSession' ? SESSION_PAGE_SIZE : MEASUREMENT_PAGE_SIZE,
    pageToken: cursor?.pageToken,
  });
  // The last page's token is null or empty, depending on the Android version.
  return createPage(
    records,
    pageToken ? { changesToken, pageToken } : { changesToken },
    Boolean(pageToken),
  );
}

export async function readSamples(
  kind: ImportKind,
  cursorText: string | undefined,
): Promise<SamplePage> {
  const reader = RECORD_READERS[kind];
  if (!reader) throw new RangeError(`Health Connect has no kind=${kind}`);
  const emptyPage = { samples: [], cursor: cursorText, hasMore: false };
  if (!(await hasPermission('read', reader.recordType))) return emptyPage;
  const cursor = cursorText ? cursorSchema.parse(JSON.parse(cursorText)) : undefined;
  if (!cursor || cursor.pageToken) return readBackfillPage(reader, cursor);

  const changes = await getChanges({ changesToken: cursor.changesToken });
  if (changes.changesTokenExpired) return { ...(await readBackfillPage(reader)), isRestart: true };
  if (changes.upsertionChanges.length + changes.deletionChanges.length === 0 && !changes.hasMore)
    return emptyPage;
  const records = changes.upsertionChanges.flatMap(({ record }) =>
    record.recordType === reader.recordType ? record : [],
  );
  return createPage(records, { changesToken: changes.nextChangesToken }, changes.hasMore);
}
