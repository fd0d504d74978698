import { canUndoEntry, isWithinUndoWindow, type WatchEvent } from '@cairnwell/core/companion';
import { createDrinkFields } from '@cairnwell/core/water';
import {
  deleteRecord,
  insertRecord,
  readRecords,
  type LocalStore,
  type RecordChange,
} from '@/data';

type EventOf<Type> = Extract<WatchEvent, { type: Type }>;

function resolveDose(event: EventOf<'logDose'>): RecordChange {
  const { id, planId, drugName, doseMg, occurredAt, utcOffsetMinutes } = event;
  return insertRecord('doseEntry', id, {
    planId,
    drugName,
    doseMg,
    takenAt: occurredAt,
    utcOffsetMinutes,
    hasTime: true,
    status: 'taken',
    skipReason: null,
    injectionSite: null,
    source: 'watch',
    importBatchId: null,
    createdAt: occurredAt,
  });
}

function resolveWorkout({ id, workout, utcOffsetMinutes }: EventOf<'saveWorkout'>): RecordChange[] {
  const { route, ...fields } = workout;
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
      return [resolveDose(event)];
    case 'saveWorkout':
      return resolveWorkout(event);
    case 'undoEntry':
      return resolveUndo(store, event);
  }
}
