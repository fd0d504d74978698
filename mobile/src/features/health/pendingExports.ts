import type { TimeInterval } from '@cairnwell/core/health';
import { DAY_MS, type Timestamp } from '@cairnwell/core/time';
import pLimit from 'p-limit';
import {
  commitChanges,
  readLatestRecords,
  reportTaskError,
  selectDeviceValue,
  type ActiveSession,
  type LocalStore,
} from '@/data';
import type { AppServices } from '@/services';
import { exportWorkout } from './exportWorkout';

const PENDING_EXPORTS_KEY = 'pendingWorkoutExports';
/** Longer than the Undo toast shows, so that an undone workout never reaches the health store. */
const EXPORT_DELAY_MS = 8000;
const RETRY_WINDOW_MS = 7 * DAY_MS;

interface PendingExport {
  id: string;
  dueAt: Timestamp;
  /** A stored workout has only their total. */
  pauses?: readonly TimeInterval[];
}

const enqueueTask = pLimit(1);

function runExclusively(store: LocalStore, task: () => Promise<void>): Promise<void> {
  return enqueueTask(task).catch((error: unknown) => reportTaskError(store.options, error));
}

function listPendingExports(store: LocalStore): PendingExport[] {
  return selectDeviceValue<PendingExport[]>(store.state.getState(), PENDING_EXPORTS_KEY) ?? [];
}

async function writePendingExports(store: LocalStore, entries: PendingExport[]): Promise<void> {
  await commitChanges(store, [], { deviceValues: { [PENDING_EXPORTS_KEY]: entries } });
}

/** Never rejects. A copy that fails or is refused stays queued for `RETRY_WINDOW_MS`. */
export function exportDueWorkouts(session: ActiveSession, services: AppServices): Promise<void> {
  const { store } = session;
  return runExclusively(store, async () => {
    for (const { id, dueAt, pauses = [] } of listPendingExports(store)) {
      if (dueAt > store.options.getNow()) continue;
      const isMatch = (candidate: { id: string }): boolean => candidate.id === id;
      const workouts = await readLatestRecords(store, 'workout', (records) =>
        records.some(isMatch),
      );
      const workout = workouts.find(isMatch);
      const isSettled =
        !workout ||
        workout.savedToHealth ||
        (await exportWorkout(session, services, workout, pauses));
      if (!isSettled && store.options.getNow() - dueAt < RETRY_WINDOW_MS) continue;
      await writePendingExports(
        store,
        listPendingExports(store).filter((entry) => !isMatch(entry)),
      );
    }
  });
}

/** Marks a stored workout for the next `exportDueWorkouts`. Rejects if the mark is not stored. */
export function queueWorkoutExport(
  store: LocalStore,
  id: string,
  pauses: readonly TimeInterval[],
): Promise<void> {
  return enqueueTask(() =>
    writePendingExports(store, [
      ...listPendingExports(store).filter((entry) => entry.id !== id),
      { id, dueAt: store.options.getNow(), pauses },
    ]),
  );
}

/**
 * Copies a manually added workout to the health store if it exists after the delay. If the
 * app is terminated first, the next import copies it. Never rejects.
 */
export function scheduleWorkoutExport(
  session: ActiveSession,
  services: AppServices,
  id: string,
): Promise<void> {
  const { store } = session;
  return runExclusively(store, async () => {
    const dueAt = store.options.getNow() + EXPORT_DELAY_MS;
    await writePendingExports(store, [...listPendingExports(store), { id, dueAt }]);
    setTimeout(() => void exportDueWorkouts(session, services), EXPORT_DELAY_MS);
  });
}
