import type { EntityName } from '@cairnwell/core/entities';
import { formatCursor, parseCursor, type ChangePage } from '@cairnwell/core/sync';
import type { Database } from '../../db/database';
import { HttpError } from '../../http/httpError';
import type { Session } from '../accounts/sessions';
import { readVersionPage } from './pageQueries';

/** Returns the page after `cursor`. With `entity`, the page holds only that entity's records. */
export async function listChanges(
  database: Database,
  { userId, latestCursor }: Session,
  { cursor, limit, entity }: { cursor?: string; limit: number; entity?: EntityName },
): Promise<Omit<ChangePage, 'schemaVersion'>> {
  const { epoch, revision } = cursor ? parseCursor(cursor) : { ...latestCursor, revision: 0 };
  // A cursor ahead of the feed means a restore after which the epoch was not rotated.
  if (epoch !== latestCursor.epoch || revision > latestCursor.revision) {
    throw new HttpError(409, 'epoch_changed', 'Your entries need to sync again from the start.');
  }
  if (revision === latestCursor.revision) {
    return { changes: [], cursor: formatCursor(latestCursor), hasMore: false };
  }
  const page = await readVersionPage(database, { userId, afterRevision: revision, limit, entity });
  return {
    changes: page.versions,
    cursor: formatCursor({ epoch, revision: page.lastRevision }),
    hasMore: page.hasMore,
  };
}
