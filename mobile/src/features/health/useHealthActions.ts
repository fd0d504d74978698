import { useActiveSession, useIsTrackerEnabled } from '@/data';
import { showToast } from '@/design';
import { reportActionFailure } from '@/features/common';
import { commonText } from '@/i18n/common';
import { healthStoreNames, healthText } from '@/i18n/health';
import { useServices } from '@/services';
import { useHealthStatus, useNeedsVitalAccess, writeHealthStoreOwner } from './healthAccess';
import { syncHealthStore } from './healthSync';

interface HealthActions {
  grantAccess: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Resolves with false if any part of the import failed. */
  runImport: () => Promise<boolean>;
}

export function useHealthStoreName(): string {
  return healthStoreNames[useServices().healthStore.provider];
}

/** Reads `services.healthStore` only inside an action, because Home calls this at launch. */
export function useHealthActions(): HealthActions {
  const session = useActiveSession();
  const services = useServices();
  const includesVitals = useIsTrackerEnabled('readings');
  const needsVitalAccess = useNeedsVitalAccess();
  const wasDenied = useHealthStatus(({ access }) => access === 'denied');

  const handleError = (error: unknown): void => reportActionFailure(services.crashReporter, error);
  const openSettings = (): Promise<void> => services.healthStore.openSettings().catch(handleError);
  const runImport = (): Promise<boolean> => syncHealthStore(session, services);

  async function requestAccess(): Promise<void> {
    await writeHealthStoreOwner(services, session.account.id);
    const access = await services.healthStore.requestAccess({ includesVitals });
    const areVitalsRefused = needsVitalAccess && (await services.healthStore.canRequestVitals());
    // After a refusal the system shows no prompt, so its settings are the only way.
    if (access === 'denied' && wasDenied) await openSettings();
    else if (access === 'denied' || areVitalsRefused) {
      showToast({
        message: areVitalsRefused
          ? healthText.vitals.notGranted
          : healthText.formatNotGranted(healthStoreNames[services.healthStore.provider]),
        action: { label: commonText.openSettings, onPress: openSettings },
      });
    }
    await runImport();
  }

  return {
    openSettings,
    runImport,
    grantAccess: () => requestAccess().catch(handleError),
  };
}
