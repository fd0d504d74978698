import type { CrashReporter } from '@/services';

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: readonly unknown[];
}

export function createFakeCrashReporter(onError?: (error: unknown) => void): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
      onError?.(error);
    },
  };
}
