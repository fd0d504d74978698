import { Platform } from 'react-native';
import { create } from 'zustand';
import { readDatabaseValue, useIsTrackerEnabled } from '@/data';
import type { AppServices, HealthAccess } from '@/services';

const HEALTH_DATABASE_NAME = 'cairnwell-health-store';
const OWNER_KEY = 'ownerId';

interface HealthStatus {
  /** Null until the health store has answered. */
  access: HealthAccess | null;
  canRequestVitals: boolean;
  isImporting: boolean;
  hasImportFailed: boolean;
}

export const useHealthStatus = create<HealthStatus>(() => ({
  access: null,
  canRequestVitals: false,
  isImporting: false,
  hasImportFailed: false,
}));

/**
 * App Review guideline 5.1.1(iv) allows "Grant access" only after a denial. Health Connect does not
 * report a denial, so Android always uses that label.
 */
export function useIsBeforeSystemPrompt(): boolean {
  return useHealthStatus(({ access }) => Platform.OS !== 'android' && access !== 'denied');
}

/** True when the store is connected, but not for the Readings tracker, which is on. */
export function useNeedsVitalAccess(): boolean {
  const isEnabled = useIsTrackerEnabled('readings');
  return useHealthStatus(
    ({ access, canRequestVitals }) => isEnabled && access === 'granted' && canRequestVitals,
  );
}

export function writeHealthStoreOwner(services: AppServices, accountId: string): Promise<void> {
  return services.openDatabase(HEALTH_DATABASE_NAME).setMany({ [OWNER_KEY]: accountId });
}

/**
 * The system grants access to the app, not to an account. The first account to use the grant owns
 * it, so that another user of the phone imports nothing until they request access.
 */
export async function claimHealthStore(services: AppServices, accountId: string): Promise<boolean> {
  const ownerId = await readDatabaseValue(services.openDatabase(HEALTH_DATABASE_NAME), OWNER_KEY);
  if (ownerId) return ownerId === accountId;
  await writeHealthStoreOwner(services, accountId);
  return true;
}

export async function refreshHealthAccess(
  services: AppServices,
  accountId: string,
): Promise<HealthAccess> {
  let access = await services.healthStore.getAccess();
  if (access === 'granted' && !(await claimHealthStore(services, accountId)))
    access = 'undetermined';
  const canRequestVitals = await services.healthStore.canRequestVitals();
  useHealthStatus.setState({ access, canRequestVitals });
  return access;
}
