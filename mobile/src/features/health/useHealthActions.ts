import { useActiveSession } from '@/data';
import { showToast } from '@/design';
import { commonText } from '@/i18n/common';
import { healthStoreNames, healthText } from '@/i18n/health';
import { useServices } from '@/services';
import { useHealthStatus, writeHealthStoreOwner } from './healthAccess';
import { syncHealthStore } from './healthSync';

interface HealthActions {
  storeName: string;
  grantAccess: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Resolves with false if any part of the import failed. */
  runImport: () => Promise<boolean>;
}

export function useHealthActions(): HealthActions {
  const session = useActiveSession();
  const services = useServices();
  const { healthStore, crashReporter } = services;
  const wasDenied = useHealthStatus(({ access }) => access === 'denied');
  const storeName = healthStoreNames[healthStore.provider];

  function handleError(error: unknown): void {
    crashReporter.reportError(error);
    showToast({ message: commonText.errors.unexpected });
  }

  const openSettings = (): Promise<void> => healthStore.openSettings().catch(handleError);
  const runImport = (): Promise<boolean> => syncHealthStore(session, services);

  async function requestAccess(): Promise<void> {
    await writeHealthStoreOwner(services, session.account.id);
    const access = await healthStore.requestAccess();
    // After a refusal the system shows no prompt, so its settings are the only way.
    if (access === 'denied' && wasDenied) await openSettings();
    else if (access === 'denied') {
      showToast({
        message: healthText.formatNotGranted(storeName),
        action: { label: commonText.openSettings, onPress: openSettings },
      });
    }
    await runImport();
  }

  return {
    storeName,
    openSettings,
    runImport,
    grantAccess: () => requestAccess().catch(handleError),
  };
}
