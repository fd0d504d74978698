import { canUndoEntry, isWithinUndoWindow, type WatchEvent } from '@cairnwell/core/companion';
import { buildDoseFields } from '@cairnwell/core/medication';
import { createDrinkFields } from '@cairnwell/core/water';
import {
  deleteRecord,
  insertRecord,
  readRecords,
  readTreatmentRecords,
  type LocalStore,
  type RecordChange,
} from '@/data';

type EventOf<Type> = Extract<WatchEvent, { type: Type }>;

async function resolveDose(store: LocalStore, event: EventOf<'logDose'>): Promise<RecordChange> {
  const { id, planId, drugName, doseMg, occurredAt, utcOffsetMinutes } = event;
  const entryTime = { timestamp: occurredAt, utcOffsetMinutes };
  const fields = buildDoseFields(
    await readTreatmentRecords(store),
    { drugName, doseMg, entryTime, source: 'watch' },
    occurredAt,
  );
  // The plan's name may have been corrected since the watch displayed it.
  return insertRecord('doseEntry', id, { ...fields, planId: fields.planId ?? planId });
}

function resolveWorkout({ id, workout, utcOffsetMinutes }: EventOf<'saveWorkout'>): RecordChange[] {
  const { route, pauses, ...fields } = workout;
  const provenance = { source: 'watch', sourceLabel: null, externalId: null };
  return [
    insertRecord('workout', id, { ...fields, ...provenance, utcOffsetMinutes }),
    ...(route.length > 0 ? [insertRecord('workoutRoute', id, { points: route })] : []),
  ];
}

/** A stored entry is judged by its own time. For one still in transit, the tombstone comes first. */
async function resolveUndo(
  store: LocalStore,
  { target, occurredAt }: EventOf<'undoEntry'>,
): Promise<RecordChange[]> {
  const entries = await readRecords(store, target.entity, { includeFuture: true });
  const entry = entries.find(({ id }) => id === target.id);
  const isAllowed = entry
    ? canUndoEntry(entry, occurredAt)
    : isWithinUndoWindow(target.occurredAt, occurredAt);
  return isAllowed ? [deleteRecord(target.entity, target.id)] : [];
}

/** Returns the changes that `event` makes. Their result is the same in any order and on repetition. */
export async function resolveWatchEvent(
  store: LocalStore,
  event: WatchEvent,
): Promise<RecordChange[]> {
  switch (event.type) {
    case 'addWater': {
      const entryTime = { timestamp: event.occurredAt, utcOffsetMinutes: event.utcOffsetMinutes };
      return [
        insertRecord('waterEntry', event.id, createDrinkFields(event.ml, entryTime, 'watch')),
      ];
    }
    case 'logDose':
      return [await resolveDose(store, event)];
    case 'saveWorkout':
      return resolveWorkout(event);
    case 'undoEntry':
      return resolveUndo(store, event);
  }
}
