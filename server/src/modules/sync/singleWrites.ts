import type { EntityName } from '@cairnwell/core/entities';
import { getNextStamp, type RecordVersion } from '@cairnwell/core/sync';
import type { Timestamp } from '@cairnwell/core/time';
import type { Database } from '../../db/database';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { applyWrites } from './applyWrites';
import type { Write } from './mergeWrite';
import { readWriteSnapshot } from './writeQueries';

/** Throws a 400 `HttpError` when the record is invalid, and a 413 when it does not fit. */
export async function applySingleWrite(
  database: Database,
  userId: string,
  entity: EntityName,
  write: Write,
  quotaBytes?: number,
): Promise<{ stored: RecordVersion }> {
  const [result] = await applyWrites(database, userId, entity, [write], quotaBytes);
  if (result?.error) {
    const { code, message, fields } = result.error;
    throw new HttpError(fields ? 400 : 413, code, message, { fields });
  }
  if (!result?.stored) throw new Error(`accepted write to entity=${entity} has no stored version`);
  return { stored: result.stored };
}

export async function undoImportBatch(
  database: Database,
  userId: string,
  id: string,
  now: Timestamp,
): Promise<{ stored: RecordVersion }> {
  const entity = 'importBatch';
  const snapshot = await readWriteSnapshot({ client: database.$client, userId, entity }, [id]);
  const batch = snapshot.versions[0]?.record;
  if (!batch) throw createNotFoundError();
  const updatedAt = getNextStamp(batch.updatedAt, now);
  const record = { id, updatedAt, status: 'undone' };
  return applySingleWrite(database, userId, entity, { id, updatedAt, record });
}
