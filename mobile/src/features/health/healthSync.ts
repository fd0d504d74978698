import { DEFAULT_PROFILE, IMPORT_KINDS, type Tracker } from '@cairnwell/core/entities';
import {
  ACTIVITY_SUMMARY_KEY,
  getImportTracker,
  type ActivitySummary,
} from '@cairnwell/core/health';
import { addDays, toLocalDate, toTimestamp } from '@cairnwell/core/time';
import pLimit from 'p-limit';
import { shallow } from 'zustand/shallow';
import {
  commitChanges,
  selectDeviceValue,
  selectIsHistoryComplete,
  selectProfile,
  StoreClosedError,
  type ActiveSession,
  type LocalStore,
} from '@/data';
import type { AppServices, HealthStore } from '@/services';
import { refreshHealthAccess, useHealthStatus } from './healthAccess';
import { importDailySteps } from './importDailySteps';
import { importPendingRoutes, importSamples } from './importSamples';
import { exportDueWorkouts } from './pendingExports';
import { upgradeImports } from './upgradeImports';

const SYNC_TIMEOUT_MS = 3000;

const enqueueTask = pLimit(1);

/** Empty until the first complete pull, which brings the source settings and tombstones. */
export function listImportedTrackers(store: LocalStore): Tracker[] {
  const state = store.state.getState();
  const profile = selectProfile(state);
  if (profile === DEFAULT_PROFILE || !selectIsHistoryComplete(state)) return [];
  return profile.enabledFeatures.filter((tracker) =>
    IMPORT_KINDS.some((kind) => getImportTracker(kind) === tracker),
  );
}

async function readActivitySummary(
  store: LocalStore,
  healthStore: HealthStore,
): Promise<ActivitySummary> {
  const date = toLocalDate(store.options.getNow());
  const totals = await healthStore.readActivityTotals({
    start: toTimestamp(date),
    end: toTimestamp(addDays(date, 1)),
  });
  return { date, ...totals };
}

async function updateActivitySummary(
  store: LocalStore,
  healthStore: HealthStore,
  isGranted: boolean,
): Promise<void> {
  const isShown =
    isGranted && selectProfile(store.state.getState()).enabledFeatures.includes('movement');
  const summary = isShown ? await readActivitySummary(store, healthStore) : undefined;
  if (
    shallow(
      summary,
      selectDeviceValue<ActivitySummary>(store.state.getState(), ACTIVITY_SUMMARY_KEY),
    )
  )
    return;
  await commitChanges(store, [], { deviceValues: { [ACTIVITY_SUMMARY_KEY]: summary } });
}

/** Brings source switches from other devices. Offline or after the timeout, the stored ones apply. */
function waitForSync({ syncEngine }: ActiveSession): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    void syncEngine.requestSync().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function runHealthSync(session: ActiveSession, services: AppServices): Promise<boolean> {
  const { account, store } = session;
  const { healthStore, crashReporter } = services;
  const errors: unknown[] = [];
  function handleError(error: unknown): void {
    if (error instanceof StoreClosedError) return;
    errors.push(error);
    crashReporter.reportError(error);
  }

  const access = await refreshHealthAccess(services, account.id).catch(handleError);
  if (access)
    await updateActivitySummary(store, healthStore, access === 'granted').catch(handleError);
  await exportDueWorkouts(session, services);
  if (access === 'granted') {
    useHealthStatus.setState({ isImporting: true });
    await waitForSync(session);
    const trackers = listImportedTrackers(store);
    if (trackers.length > 0)
      await upgradeImports(store, healthStore, trackers.includes('movement')).catch(handleError);
    for (const kind of healthStore.kinds) {
      if (listImportedTrackers(store).includes(getImportTracker(kind)))
        await importSamples(store, healthStore, kind).catch(handleError);
    }
    if (trackers.includes('movement'))
      await importDailySteps(store, healthStore).catch(handleError);
    await importPendingRoutes(store, healthStore).catch(handleError);
  }
  useHealthStatus.setState({ isImporting: false, hasImportFailed: errors.length > 0 });
  return errors.length === 0;
}

/** Updates access, the activity summary and imports. Resolves with false if any step failed. */
export function syncHealthStore(session: ActiveSession, services: AppServices): Promise<boolean> {
  return enqueueTask(() => runHealthSync(session, services));
}
