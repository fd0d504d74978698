import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '@/services';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** Without `dsn`, Sentry is never started and nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  init({
    dsn,
    beforeSend: sanitizeCrashEvent,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableNetworkEventBreadcrumbs: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    // Native events bypass `beforeSend`, and a native exception's message can quote its arguments.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return { reportError: (error) => void captureException(error) };
}
