import { DEFAULT_PROFILE, type Tracker } from '@cairnwell/core/entities';
import { ACTIVITY_SUMMARY_KEY, type ActivitySummary } from '@cairnwell/core/health';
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

const enqueueTask = pLimit(1);

/** Empty until the first complete pull, which brings the source settings and tombstones. */
export function listImportedTrackers(store: LocalStore): Tracker[] {
  const state = store.state.getState();
  const profile = selectProfile(state);
  if (profile === DEFAULT_PROFILE || !selectIsHistoryComplete(state)) return [];
  return profile.enabledFeatures.filter(
    (tracker) => tracker === 'weight' || tracker === 'movement',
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

async function runHealthSync(session: ActiveSession, services: AppServices): Promise<boolean> {
  const { account, store, syncEngine } = session;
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
    // Brings source switches from other devices. Offline, the stored ones apply.
    await syncEngine.requestSync();
    for (const kind of healthStore.kinds) {
      if (!listImportedTrackers(store).includes(kind === 'workout' ? 'movement' : 'weight'))
        continue;
      await importSamples(store, healthStore, kind).catch(handleError);
    }
    if (listImportedTrackers(store).includes('movement'))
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
