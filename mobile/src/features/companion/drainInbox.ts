import {
  appendAcknowledgements,
  listWorkoutPauses,
  parseWatchMessage,
} from '@cairnwell/core/companion';
import {
  commitChanges,
  selectDeviceValue,
  StoreClosedError,
  type LocalStore,
  type RecordChange,
} from '@/data';
import { queueWorkoutExport } from '@/features/health';
import type { AppServices } from '@/services';
import { resolveWatchEvent } from './resolveWatchEvent';

const ACKNOWLEDGED_IDS_KEY = 'acknowledgedWatchEventIds';

export function getAcknowledgedEventIds(store: LocalStore): string[] {
  return selectDeviceValue<string[]>(store.state.getState(), ACKNOWLEDGED_IDS_KEY) ?? [];
}

/** One atomic write, so that no snapshot acknowledges an event whose changes are not stored. */
async function commitAndAcknowledge(
  store: LocalStore,
  changes: readonly RecordChange[],
  eventIds: readonly string[],
): Promise<void> {
  const ids = appendAcknowledgements(getAcknowledgedEventIds(store), eventIds);
  await commitChanges(store, changes, { deviceValues: { [ACKNOWLEDGED_IDS_KEY]: ids } });
}

async function applyMessage(store: LocalStore, accountId: string, json: string): Promise<void> {
  const message = parseWatchMessage(json, accountId);
  if (message.status === 'accepted') {
    const { event } = message;
    const changes = await resolveWatchEvent(store, event);
    // Without this, the watch would show an undone entry again until the entry's own event arrived.
    const undoneIds = changes.flatMap((change) => (change.type === 'delete' ? change.id : []));
    await commitAndAcknowledge(store, changes, [event.id, ...undoneIds]);
    if (event.type === 'saveWorkout' && !event.workout.savedToHealth)
      await queueWorkoutExport(store, event.id, listWorkoutPauses(event.workout));
    return;
  }
  // The watch keeps an unacknowledged event, and resends it when its account signs in again.
  if (message.status === 'otherAccount') return;
  store.options.reportError(new TypeError('watch message does not match watchEventSchema'));
  if (message.eventId) await commitAndAcknowledge(store, [], [message.eventId]);
}

/** A message that cannot be stored stays in the inbox for the next run, and blocks no other. */
export async function drainInbox(
  store: LocalStore,
  accountId: string,
  { watch, crashReporter }: AppServices,
): Promise<void> {
  for (const { name, json } of await watch.listInboxMessages()) {
    try {
      await applyMessage(store, accountId, json);
      await watch.removeInboxMessage(name);
    } catch (error) {
      if (error instanceof StoreClosedError) throw error;
      crashReporter.reportError(error);
    }
  }
}
