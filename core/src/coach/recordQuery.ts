import * as z from 'zod';
import { localDateSchema, type Tracker } from '../entities';
import { RELATIVE_PERIODS } from '../progress/periods';
import type { COACH_LINK_PATHS } from './links';

/** The tracker that holds each topic's records. `summary` uses all that are on. */
export const TOPIC_TRACKERS = {
  weightChange: 'weight',
  latestWeight: 'weight',
  nextDose: 'medication',
  lastDose: 'medication',
  injectionSite: 'medication',
  doseCount: 'medication',
  stock: 'medication',
  appointments: 'medication',
  otherMedicines: 'otherMedicines',
  bloodPressure: 'readings',
  glucose: 'readings',
  hba1c: 'readings',
  calories: 'food',
  protein: 'food',
  fibre: 'food',
  fluids: 'water',
  workouts: 'movement',
  steps: 'movement',
  summary: null,
} as const satisfies Record<string, Tracker | null>;
export type RecordTopic = keyof typeof TOPIC_TRACKERS;

export function getTopicScreen(topic: RecordTopic): keyof typeof COACH_LINK_PATHS {
  if (topic === 'stock' || topic === 'appointments') return topic;
  return TOPIC_TRACKERS[topic] ?? 'progress';
}

const isRecordTopic = (name: string): name is RecordTopic => name in TOPIC_TRACKERS;

/** What a question asks of the user's records. The phone computes the answer. */
export const recordQuerySchema = z.object({
  topic: z.enum(Object.keys(TOPIC_TRACKERS).filter(isRecordTopic)),
  period: z.union([
    z.enum(RELATIVE_PERIODS),
    z
      .object({ startDate: localDateSchema, endDate: localDateSchema.nullable() })
      .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate),
  ]),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;

/** A relative period counts from `askedOn`, so an old answer stays about the same days. */
export const datedQuerySchema = recordQuerySchema.extend({ askedOn: localDateSchema });
export type DatedQuery = z.infer<typeof datedQuerySchema>;
