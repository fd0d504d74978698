import pLimit from 'p-limit';
import { useEffect } from 'react';
import {
  DEVICE_DATABASE_NAME,
  readDatabaseValue,
  useSession,
  waitForCompleteHistory,
} from '@/data';
import { dismissToast, settleConfirmation } from '@/design';
import { useServices, type AppServices, type Unsubscribe } from '@/services';
import { listBackgroundTasks } from './backgroundTasks';
import { useEndedSessionCleanup } from './useEndedSessionCleanup';

/** Long enough for the first screen to paint. */
const START_DELAY_MS = 100;
/** Names the account whose data is in reminders, widgets and the watch. */
const OWNER_KEY = 'backgroundDataOwner';

const enqueueTask = pLimit(1);

/** Erases the previous owner's data. The owner is stored last, so an interrupted run is repeated. */
async function transferOwnership(services: AppServices, accountId: string): Promise<void> {
  const database = services.openDatabase(DEVICE_DATABASE_NAME);
  const ownerId = await readDatabaseValue(database, OWNER_KEY);
  if (ownerId === accountId) return;
  const results = await Promise.allSettled(
    (ownerId ? listBackgroundTasks() : []).map(async (task) => task.clearUserData?.(services)),
  );
  const failures = results.filter((result) => result.status === 'rejected');
  failures.forEach(({ reason }) => services.crashReporter.reportError(reason));
  // With a user signed in, a retry would erase that user's watch entries and recording.
  if (failures.length > 0 && !accountId) return;
  await database.setMany({ [OWNER_KEY]: accountId });
}

/** Runs the background tasks of the signed-in user, and erases their traces when the user changes. */
export function useBackgroundTasks(): void {
  const session = useSession();
  const services = useServices();
  const accountId = session.status === 'active' ? session.account.id : '';
  useEndedSessionCleanup();

  useEffect(
    () => () => {
      if (!accountId) return;
      dismissToast();
      settleConfirmation(false);
    },
    [accountId],
  );

  useEffect(() => {
    if (session.status === 'loading' || session.status === 'failed') return;
    const reportError = (error: unknown): void => services.crashReporter.reportError(error);
    const stopFunctions: Unsubscribe[] = [];
    let isCancelled = false;
    const timer = setTimeout(() => {
      enqueueTask(() => transferOwnership(services, accountId)).catch(reportError);
      if (session.status !== 'active') return;
      for (const task of listBackgroundTasks()) {
        const startTask = (): Promise<unknown> =>
          enqueueTask(() => isCancelled || stopFunctions.push(task.startTask(session, services)));
        if (task.startsBeforeFirstPull) startTask().catch(reportError);
        else waitForCompleteHistory(session.store).then(startTask).catch(reportError);
      }
    }, START_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      stopFunctions.forEach((stopTask) => stopTask());
    };
  }, [session, services, accountId]);
}
