import type { Timestamp } from '@cairnwell/core/time';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { check, customType, type CheckBuilder, type PgColumn } from 'drizzle-orm/pg-core';

export const TIMESTAMP_SQL_TYPE = 'timestamp(3) with time zone';

/** A `timestamptz` column that TypeScript reads and writes as epoch milliseconds. */
export const timestampMs = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => TIMESTAMP_SQL_TYPE,
  toDriver: (timestamp) => new Date(timestamp).toISOString(),
  fromDriver: (text) => Date.parse(text),
});

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Constrains `column` to the inclusive range; null passes. */
export function checkRange(column: PgColumn, range: { min: number; max: number }): CheckBuilder {
  const bounds = sql.raw(`${range.min} and ${range.max}`);
  return check(`${toSnakeCase(column.name)}_range`, sql`${column} between ${bounds}`);
}

export function checkNonNegative(column: PgColumn): CheckBuilder {
  return check(`${toSnakeCase(column.name)}_non_negative`, sql`${column} >= 0`);
}

export function checkPositive(column: PgColumn): CheckBuilder {
  return check(`${toSnakeCase(column.name)}_positive`, sql`${column} > 0`);
}
