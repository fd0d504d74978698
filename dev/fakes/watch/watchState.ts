// mobile/targets/watch/Model/WatchState.swift has the same logic. `npm run test:watch` compares them.
import {
  isWithinUndoWindow,
  type CompanionSnapshot,
  type DoseTimes,
  type MedicationSection,
  type TakenDose,
  type UndoTarget,
  type WatchEvent,
} from '@cairnwell/core/companion';
import { toLocalDate, toLocalTime, type LocalDate, type Timestamp } from '@cairnwell/core/time';
import { sumBy } from 'es-toolkit/math/sumBy';

/** What the watch displays: the phone's snapshot, plus unacknowledged events, minus pending undos. */
export interface WatchState {
  snapshot: CompanionSnapshot | null;
  outbox: WatchEvent[];
}

export interface StoredWatchState extends WatchState {
  /** Unacknowledged events of accounts that are not signed in. They are neither shown nor sent. */
  heldEvents: WatchEvent[];
}

export function applySnapshot(state: StoredWatchState, next: CompanionSnapshot): StoredWatchState {
  const { snapshot: current, outbox, heldEvents } = state;
  if (current?.installationId === next.installationId && current.revision >= next.revision)
    return state;
  const events = [...heldEvents, ...outbox].filter(
    ({ id, accountId }) =>
      !next.acknowledgedEventIds.includes(id) && !next.deletedAccountIds?.includes(accountId),
  );
  return {
    snapshot: next,
    outbox: events.filter(({ accountId }) => accountId === next.accountId),
    heldEvents: events.filter(({ accountId }) => accountId !== next.accountId),
  };
}

function getEventDate(event: WatchEvent): LocalDate {
  return toLocalDate(event.occurredAt, event.utcOffsetMinutes);
}

function listUndoneIds({ outbox }: WatchState): string[] {
  return outbox.flatMap((event) => (event.type === 'undoEntry' ? event.target.id : []));
}

export function sumWaterMl(state: WatchState, now: Timestamp): number {
  const pendingDrinks = state.outbox.flatMap((event) =>
    event.type === 'addWater' ? { ...event, date: getEventDate(event) } : [],
  );
  const mlById = new Map(
    [...pendingDrinks, ...(state.snapshot?.water?.drinks ?? [])]
      .filter(({ date }) => date === toLocalDate(now))
      .map(({ id, ml }) => [id, ml]),
  );
  listUndoneIds(state).forEach((id) => mlById.delete(id));
  return sumBy([...mlById.values()], (ml) => ml);
}

/** Returns the latest recent or pending dose that is not undone, if the schedule counts from it. */
function findLatestDose(state: WatchState): MedicationSection['recentDoses'][number] | undefined {
  const medication = state.snapshot?.medication;
  if (!medication) return undefined;
  const pendingDoses = state.outbox
    .filter(({ type }) => type === 'logDose')
    .map((event) => ({ id: event.id, takenAt: event.occurredAt, date: getEventDate(event) }));
  const earlierTakenAt = medication.timesWithoutRecentDoses.lastTakenAt ?? 0;
  const undoneIds = listUndoneIds(state);
  return [...medication.recentDoses, ...pendingDoses]
    .filter(({ id, takenAt }) => takenAt > earlierTakenAt && !undoneIds.includes(id))
    .sort((first, second) => first.takenAt - second.takenAt)
    .at(-1);
}

/** Undefined after a dose on a date for which the snapshot has no projection. */
export function getDoseTimes(state: WatchState): DoseTimes | undefined {
  const medication = state.snapshot?.medication;
  const dose = findLatestDose(state);
  if (!medication || !dose) return medication?.timesWithoutRecentDoses;
  const isCountedByPhone =
    dose.takenAt === medication.times.lastTakenAt || dose.id === medication.recentDoses.at(-1)?.id;
  return isCountedByPhone ? medication.times : medication.timesByLogDate[dose.date];
}

/** Oldest first. */
export function listTakenDoses(state: WatchState): TakenDose[] {
  const pendingDoses = state.outbox
    .filter(({ type }) => type === 'logDose')
    .map((event) => ({
      id: event.id,
      date: getEventDate(event),
      time: toLocalTime(event.occurredAt, event.utcOffsetMinutes),
    }));
  const undoneIds = listUndoneIds(state);
  return [...(state.snapshot?.treatment?.takenDoses ?? []), ...pendingDoses].filter(
    ({ id }) => !undoneIds.includes(id),
  );
}

/** Returns the time of the last dose if another at `now` would be within half an interval of it. */
export function findNearbyDoseTime(state: WatchState, now: Timestamp): Timestamp | undefined {
  const takenAt = findLatestDose(state)?.takenAt ?? getDoseTimes(state)?.lastTakenAt;
  const windowMs = state.snapshot?.medication?.nearbyDoseWindowMs ?? 0;
  return takenAt && Math.abs(now - takenAt) < windowMs ? takenAt : undefined;
}

export function findUndoTarget(state: WatchState, now: Timestamp): UndoTarget | undefined {
  const pendingTargets = state.outbox.flatMap((event): UndoTarget | [] => {
    const { type, id, occurredAt } = event;
    if (type === 'addWater') return { id, occurredAt, entity: 'waterEntry', ml: event.ml };
    return type === 'logDose' ? { id, occurredAt, entity: 'doseEntry' } : [];
  });
  const undoneIds = listUndoneIds(state);
  return [...(state.snapshot?.undoTargets ?? []), ...pendingTargets]
    .filter(({ id, occurredAt }) => isWithinUndoWindow(occurredAt, now) && !undoneIds.includes(id))
    .sort((first, second) => first.occurredAt - second.occurredAt)
    .at(-1);
}
