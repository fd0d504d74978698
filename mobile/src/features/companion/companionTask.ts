import type { EntityName } from '@cairnwell/core/entities';
import { ACTIVITY_SUMMARY_KEY } from '@cairnwell/core/health';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { reportTaskError, selectDeviceValue, subscribeToRecords, type ActiveSession } from '@/data';
import type { BackgroundTask } from '@/features/common';
import { exportDueWorkouts } from '@/features/health';
import type { AppServices } from '@/services';
import { drainInbox } from './drainInbox';
import { publishEmptySnapshot, publishSnapshot } from './publishSnapshot';

/** Lets a save and its screen transition finish first, and merges quick successive changes. */
const REFRESH_DELAY_MS = 700;
const SNAPSHOT_ENTITIES: readonly EntityName[] = [
  'profile',
  'medicationPlan',
  'doseEntry',
  'waterEntry',
  'foodEntry',
  'weightReading',
];

/** Shared by all sessions, so that a snapshot in progress cannot follow the sign-out's empty one. */
const enqueueTask = pLimit(1);

async function exchangeData(
  { store, account }: ActiveSession,
  services: AppServices,
): Promise<void> {
  await drainInbox(store, account.id, services);
  await publishSnapshot(store, account.id, services);
}

export function receiveWatchEntries(
  { store, account }: ActiveSession,
  services: AppServices,
): Promise<void> {
  return enqueueTask(() => drainInbox(store, account.id, services));
}

/** One pass of `companionTask`, for a run without a screen. */
export function renewCompanions(
  session: ActiveSession,
  services: AppServices,
  isStopped: () => boolean,
): Promise<void> {
  return enqueueTask(async () => {
    if (!isStopped()) await exchangeData(session, services);
  });
}

/** Applies the watch's events, and keeps the widgets and the watch up to date. */
export const companionTask: BackgroundTask = {
  startTask(session, services) {
    const { store, syncEngine } = session;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isQueued = false;
    let isStopped = false;

    function refreshCompanions(): void {
      clearTimeout(timer);
      if (isQueued) return;
      isQueued = true;
      enqueueTask(async () => {
        isQueued = false;
        if (isStopped) return;
        await exchangeData(session, services);
        void exportDueWorkouts(session, services);
      }).catch((error: unknown) => reportTaskError(services.crashReporter, error));
    }

    function scheduleRefresh(): void {
      clearTimeout(timer);
      timer = setTimeout(refreshCompanions, REFRESH_DELAY_MS);
    }

    scheduleRefresh();
    // Without delay, because timers stop in the background, which is when widgets are seen.
    const appStateSubscription = AppState.addEventListener('change', refreshCompanions);
    const unsubscribeFunctions = [
      services.watch.subscribeToInbox(refreshCompanions),
      subscribeToRecords(store, SNAPSHOT_ENTITIES, scheduleRefresh),
      store.state.subscribe((state, previousState) => {
        const summary = selectDeviceValue(state, ACTIVITY_SUMMARY_KEY);
        if (summary !== selectDeviceValue(previousState, ACTIVITY_SUMMARY_KEY)) scheduleRefresh();
      }),
      syncEngine.state.subscribe(({ lastSyncedAt }, previousState) => {
        if (lastSyncedAt !== previousState.lastSyncedAt) scheduleRefresh();
      }),
    ];
    return () => {
      isStopped = true;
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  },

  clearUserData: (services) =>
    enqueueTask(async () => {
      await publishEmptySnapshot(services);
      for (const { name } of await services.watch.listInboxMessages())
        await services.watch.removeInboxMessage(name);
    }),
};
