import * as z from 'zod';
import {
  doseEntrySchema,
  idSchema,
  MAX_ROUTE_POINT_COUNT,
  RECORDED_WORKOUT_TYPES,
  trackPointSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
  waterEntrySchema,
  workoutSchema,
} from '../entities';
import type { TimeInterval } from '../health';
import { SECOND_MS } from '../time';
import { COMPANION_SCHEMA_VERSION } from './protocol';
import { undoTargetSchema } from './snapshot';

// mobile/targets/watch/Model/WatchEvent.swift declares the same fields. Swift omits nil values.

/** About twice the length of a workout with `MAX_ROUTE_POINT_COUNT` points. */
const MAX_MESSAGE_LENGTH = 2_500_000;

const eventShape = {
  schemaVersion: z.literal(COMPANION_SCHEMA_VERSION),
  /** Becomes the id of the record, so that a repeated event has no effect. */
  id: idSchema,
  accountId: idSchema,
  occurredAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
};

/** The dose reminders after this event. Native code schedules them while JavaScript is not running. */
const reminderTimesSchema = z.array(timestampSchema).optional();

const watchWorkoutSchema = z
  .object({
    type: z.enum(RECORDED_WORKOUT_TYPES),
    start: timestampSchema,
    end: timestampSchema,
    pausedSec: workoutSchema.shape.pausedSec,
    /** Absent in the events of version 1.0.0. */
    pauses: z.array(z.object({ start: timestampSchema, end: timestampSchema })).optional(),
    distanceM: workoutSchema.shape.distanceM.default(null),
    savedToHealth: z.boolean(),
    route: z.array(trackPointSchema).max(MAX_ROUTE_POINT_COUNT),
  })
  .refine(({ start, end, pausedSec }) => end - start >= pausedSec * SECOND_MS);
export type WatchWorkout = z.infer<typeof watchWorkoutSchema>;

/** Without `pauses`, one final pause of `pausedSec` gives the same duration. */
export function listWorkoutPauses({ pauses, pausedSec, end }: WatchWorkout): TimeInterval[] {
  return pauses ?? (pausedSec > 0 ? [{ start: end - pausedSec * SECOND_MS, end }] : []);
}

export const watchEventSchema = z.discriminatedUnion('type', [
  z.object({ ...eventShape, type: z.literal('addWater'), ml: waterEntrySchema.shape.ml }),
  z.object({
    ...eventShape,
    type: z.literal('logDose'),
    // As the watch displayed them, so that a later change of plan leaves the dose as confirmed.
    planId: idSchema,
    drugName: doseEntrySchema.shape.drugName,
    doseMg: doseEntrySchema.shape.doseMg,
    reminderTimes: reminderTimesSchema,
  }),
  z.object({
    ...eventShape,
    type: z.literal('undoEntry'),
    target: undoTargetSchema,
    reminderTimes: reminderTimesSchema,
  }),
  z.object({ ...eventShape, type: z.literal('saveWorkout'), workout: watchWorkoutSchema }),
]);
export type WatchEvent = z.infer<typeof watchEventSchema>;

export type ParsedWatchMessage =
  | { status: 'accepted'; event: WatchEvent }
  /** `eventId` is present when it is readable, so that the watch can be told to stop resending. */
  | { status: 'malformed' | 'otherAccount'; eventId?: string };

export function parseWatchMessage(json: string, accountId: string): ParsedWatchMessage {
  if (json.length > MAX_MESSAGE_LENGTH) return { status: 'malformed' };
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { status: 'malformed' };
  }
  const { data: event } = watchEventSchema.safeParse(value);
  if (!event) {
    return { status: 'malformed', eventId: z.object({ id: idSchema }).safeParse(value).data?.id };
  }
  return event.accountId === accountId
    ? { status: 'accepted', event }
    : { status: 'otherAccount', eventId: event.id };
}
