import { showToast } from '@/design';
import { commonText } from '@/i18n/common';
import type { CrashReporter } from '@/services';

/** Reports an unexpected `error` from an action that the user started, and shows that it failed. */
export function reportActionFailure(crashReporter: CrashReporter, error: unknown): void {
  crashReporter.reportError(error);
  showToast({ message: commonText.errors.unexpected });
}
