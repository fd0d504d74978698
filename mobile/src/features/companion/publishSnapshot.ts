import {
  buildEmptySnapshot,
  buildSnapshot,
  getFirstRecentDate,
  type CompanionSnapshot,
  type SnapshotHeader,
  type SnapshotSource,
} from '@cairnwell/core/companion';
import { ACTIVITY_SUMMARY_KEY, type ActivitySummary } from '@cairnwell/core/health';
import { getDoseDate, hasScheduleHistory } from '@cairnwell/core/medication';
import { hasWeightSummaryHistory } from '@cairnwell/core/progress';
import { isFarFuture, toLocalDate, type Timestamp } from '@cairnwell/core/time';
import {
  DEVICE_DATABASE_NAME,
  listDeletedAccountIds,
  readDatabaseValue,
  readLatestRecords,
  readRecords,
  selectDeviceValue,
  selectProfile,
  type LocalStore,
} from '@/data';
import type { AppServices } from '@/services';
import { getAcknowledgedEventIds } from './drainInbox';

const HEADER_KEY = 'snapshotHeader';

/** The header outlives accounts, so that the watch can order a sign-out among other snapshots. */
async function createNextHeader(services: AppServices): Promise<SnapshotHeader> {
  const { openDatabase, system } = services;
  const database = openDatabase(DEVICE_DATABASE_NAME);
  const storedJson = await readDatabaseValue(database, HEADER_KEY);
  const previous: SnapshotHeader | undefined = storedJson ? JSON.parse(storedJson) : undefined;
  const header = {
    installationId: previous?.installationId ?? system.createId(),
    revision: (previous?.revision ?? 0) + 1,
    generatedAt: Date.now(),
  };
  await database.setMany({ [HEADER_KEY]: JSON.stringify(header) });
  return { ...header, deletedAccountIds: await listDeletedAccountIds(services) };
}

async function readSource(
  store: LocalStore,
  accountId: string,
  now: Timestamp,
): Promise<SnapshotSource> {
  const plans = await readRecords(store, 'medicationPlan');
  const startDate = getFirstRecentDate(now);
  // Reads past the recent doses, because an undo makes the schedule count from an earlier dose.
  const doses = await readLatestRecords(store, 'doseEntry', (records) => {
    const earlierDoses = records.filter((dose) => getDoseDate(dose) < startDate);
    return hasScheduleHistory(plans, earlierDoses, toLocalDate(now));
  });
  const newestDoses = await readRecords(store, 'doseEntry', { startDate, includeFuture: true });
  const drinks = await readRecords(store, 'waterEntry', { startDate });
  const foods = await readRecords(store, 'foodEntry', { startDate });
  const readings = await readLatestRecords(store, 'weightReading', (records) =>
    hasWeightSummaryHistory(records, toLocalDate(now)),
  );
  const state = store.state.getState();
  return {
    accountId,
    profile: selectProfile(state),
    plans,
    doses,
    futureDoseAt: newestDoses.find(({ takenAt }) => isFarFuture(takenAt, now))?.takenAt,
    drinks,
    foods,
    readings,
    activity: selectDeviceValue<ActivitySummary>(state, ACTIVITY_SUMMARY_KEY) ?? null,
    acknowledgedEventIds: getAcknowledgedEventIds(store),
  };
}

async function sendSnapshot(snapshot: CompanionSnapshot, services: AppServices): Promise<void> {
  await Promise.all([
    services.widgets.publishSnapshot(snapshot),
    services.watch.publishSnapshot(snapshot),
  ]);
}

export async function publishSnapshot(
  store: LocalStore,
  accountId: string,
  services: AppServices,
): Promise<void> {
  const header = await createNextHeader(services);
  const source = await readSource(store, accountId, header.generatedAt);
  await sendSnapshot(buildSnapshot(header, source), services);
}

export async function publishEmptySnapshot(services: AppServices): Promise<void> {
  await sendSnapshot(buildEmptySnapshot(await createNextHeader(services)), services);
}
