import { readLatestRecords, StoreClosedError, type ActiveSession } from '@/data';
import { exportWorkout } from '@/features/health';
import type { AppServices } from '@/services';

/** Longer than the Undo toast shows, so that an undone workout never reaches the health store. */
const EXPORT_DELAY_MS = 8000;

/** Copies a manually added workout to the health store, if it still exists after the delay. */
export function scheduleExport(
  session: ActiveSession,
  services: AppServices,
  workoutId: string,
): void {
  const isMatch = ({ id }: { id: string }): boolean => id === workoutId;

  async function exportStoredWorkout(): Promise<void> {
    const workout = (
      await readLatestRecords(session.store, 'workout', (records) => records.some(isMatch))
    ).find(isMatch);
    if (workout) await exportWorkout(session, services, { ...workout, pauses: [], route: [] });
  }

  setTimeout(() => {
    exportStoredWorkout().catch((error: unknown) => {
      if (!(error instanceof StoreClosedError)) services.crashReporter.reportError(error);
    });
  }, EXPORT_DELAY_MS);
}
