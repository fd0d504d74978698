import {
  COMPANION_SCHEMA_VERSION,
  companionSnapshotSchema,
  findMedicineOnDate,
  type WatchEvent,
  type WatchWorkout,
} from '@cairnwell/core/companion';
import { getUtcOffsetMinutes, SECOND_MS, toLocalDate } from '@cairnwell/core/time';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore, type StateStorage } from '../stateStorage';
import { applySnapshot, findUndoTarget, getDoseTimes, type StoredWatchState } from './watchState';

/** The Undo button moves on to the previous entry, which a double tap would also remove. */
const MIN_UNDO_INTERVAL_MS = SECOND_MS;

type EventHeader = Omit<WatchEvent, 'type'>;

/** Stands in for the watch app's `WatchStore`. */
export interface WatchDevice {
  state: StoreApi<StoredWatchState>;
  receiveSnapshot(json: string): void;
  resendOutbox(): void;
  addWater(): void;
  logDose(): void;
  undoLastEntry(): void;
  saveWorkout(id: string, accountId: string, workout: WatchWorkout): void;
}

export function createWatchDevice(
  storage: StateStorage,
  sendEvent: (event: WatchEvent) => void,
): WatchDevice {
  const state = createPersistedStore<StoredWatchState>(storage, 'watch', {
    snapshot: null,
    outbox: [],
    heldEvents: [],
  });
  let lastUndoAt = 0;

  function addReminderTimes(event: WatchEvent): WatchEvent {
    const isDoseUndo = event.type === 'undoEntry' && event.target.entity === 'doseEntry';
    if (event.type !== 'logDose' && !isDoseUndo) return event;
    const { snapshot, outbox } = state.getState();
    if (!snapshot?.medication) return event;
    // No projection follows the last dose of a treatment, whose own reminder must still go.
    const times = getDoseTimes({ snapshot, outbox: [...outbox, event] });
    return { ...event, reminderTimes: times?.reminderTimes ?? [] };
  }

  function recordEvent(createEvent: (header: EventHeader) => WatchEvent, ownerId?: string): void {
    const { snapshot, outbox, heldEvents } = state.getState();
    const accountId = ownerId ?? snapshot?.accountId;
    if (!accountId) return;
    const occurredAt = Date.now();
    const event = addReminderTimes(
      createEvent({
        schemaVersion: COMPANION_SCHEMA_VERSION,
        id: crypto.randomUUID(),
        accountId,
        occurredAt,
        utcOffsetMinutes: getUtcOffsetMinutes(occurredAt),
      }),
    );
    if (accountId === snapshot?.accountId) state.setState({ outbox: [...outbox, event] });
    else state.setState({ heldEvents: [...heldEvents, event] });
    sendEvent(event);
  }

  const resendOutbox = (): void => state.getState().outbox.forEach((event) => sendEvent(event));

  return {
    state,
    receiveSnapshot(json) {
      const previousAccountId = state.getState().snapshot?.accountId;
      state.setState(
        applySnapshot(state.getState(), companionSnapshotSchema.parse(JSON.parse(json))),
      );
      if (state.getState().snapshot?.accountId !== previousAccountId) resendOutbox();
    },
    resendOutbox,
    addWater() {
      const water = state.getState().snapshot?.water;
      if (water) recordEvent((header) => ({ ...header, type: 'addWater', ml: water.quickDrinkMl }));
    },
    logDose() {
      const { snapshot } = state.getState();
      const medicine =
        snapshot?.medication && findMedicineOnDate(snapshot, toLocalDate(Date.now()));
      if (!medicine) return;
      const { planId, drugName, doseMg } = medicine;
      recordEvent((header) => ({ ...header, type: 'logDose', planId, drugName, doseMg }));
    },
    undoLastEntry() {
      if (Math.abs(Date.now() - lastUndoAt) < MIN_UNDO_INTERVAL_MS) return;
      lastUndoAt = Date.now();
      const target = findUndoTarget(state.getState(), Date.now());
      if (target) recordEvent((header) => ({ ...header, type: 'undoEntry', target }));
    },
    saveWorkout: (id, accountId, workout) =>
      recordEvent((header) => ({ ...header, id, type: 'saveWorkout', workout }), accountId),
  };
}
