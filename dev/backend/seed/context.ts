import { createHash } from 'node:crypto';
import {
  deriveRecordId,
  entityRegistry,
  getFieldDefaults,
  type EntityFields,
  type EntityName,
} from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import { addDays, toLocalDate, type LocalDate, type Timestamp } from '@cairnwell/core/time';

/** 26 weeks. */
export const DEMO_DAY_COUNT = 182;

export interface SeedContext {
  /** History starts this many days before today. */
  dayCount: number;
  /** No generated entry is later than this. */
  now: Timestamp;
  createId: () => string;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
}

export type SeedGenerator = (context: SeedContext) => RecordVersion[];

/** Ids and random numbers depend only on `namespace`, so generators do not affect each other. */
export function createSeedContext(
  namespace: string,
  dayCount: number,
  now: Timestamp,
): SeedContext {
  let idIndex = 0;
  let randomIndex = 0;
  return {
    dayCount,
    now,
    createId: () => deriveRecordId('seed', namespace, String(idIndex++)),
    getRandom: () =>
      createHash('sha256').update(`${namespace}:${randomIndex++}`).digest().readUInt32BE() /
      2 ** 32,
  };
}

/** Returns each date from `dayCount` days ago to today, inclusive. */
export function listSeedDates({ dayCount, now }: SeedContext): LocalDate[] {
  const today = toLocalDate(now);
  return Array.from({ length: dayCount + 1 }, (_, index) => addDays(today, index - dayCount));
}

export function createVersion<Name extends EntityName>(
  entity: Name,
  fields: EntityFields<Name> & { id: string; updatedAt: Timestamp },
): RecordVersion {
  const record = entityRegistry[entity]
    .getSchema()
    .parse({ ...getFieldDefaults(entity), ...fields });
  return { entity, id: record.id, updatedAt: record.updatedAt, record };
}
