import type { AppServices } from '@/services';
import { reportActionFailure } from './reportActionFailure';

/** Opens the app's page in the system settings. It never rejects. */
export function openAppSettings({ system, crashReporter }: AppServices): Promise<void> {
  return system
    .openAppSettings()
    .catch((error: unknown) => reportActionFailure(crashReporter, error));
}
