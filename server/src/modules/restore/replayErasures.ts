import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { ConfigError } from '../../config';
import { erasureEvents } from '../../db/schema/erasures';
import type { AppDependencies } from '../../dependencies';
import type { ErasureEvent } from './erasureFiles';
import { replayersByType } from './replayers';

/** Keeps each subject's latest event of a type. Hiding and unhiding count as one type. */
function listLatestEvents(events: readonly ErasureEvent[]): ErasureEvent[] {
  const getKey = ({ type, subjectHash }: ErasureEvent): string =>
    `${type === 'postUnhidden' ? 'postHidden' : type}/${subjectHash}`;
  return [...new Map(events.map((event) => [getKey(event), event])).values()];
}

/**
 * Repeats those of `events`, oldest first, that the database does not include, and returns their
 * number. They are recorded last, so a failed run can be repeated.
 */
export async function replayErasures(
  dependencies: AppDependencies,
  events: readonly ErasureEvent[],
): Promise<number> {
  const { database } = dependencies;
  const includedRows = await database
    .select({ id: erasureEvents.id })
    .from(erasureEvents)
    .where(sql`id = any(${sql.param(events.map(({ id }) => id))}::uuid[])`);
  const includedIds = new Set(includedRows.map(({ id }) => id));
  const missingEvents = events.filter(({ id }) => !includedIds.has(id));

  const eventsByType = groupBy(listLatestEvents(missingEvents), ({ type }) => type);
  for (const [type, typeEvents] of Object.entries(eventsByType)) {
    const replayEvents = replayersByType[type];
    if (!replayEvents) throw new ConfigError(`erasure type=${type} needs a later release`);
    await replayEvents(
      dependencies,
      typeEvents.map(({ subjectHash }) => subjectHash),
    );
  }
  await database.execute(sql`
    insert into ${erasureEvents} (id, type)
    select * from json_to_recordset(${JSON.stringify(missingEvents)}) as event(id uuid, type text)`);
  return missingEvents.length;
}
