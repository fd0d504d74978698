import { requestConfirmation } from '@/design';
import { authText } from '@/i18n/auth';

/** Shows `prompt`, or a warning instead when `unsyncedCount` writes would be lost. */
export function confirmSignOut(
  unsyncedCount: number,
  prompt: { title: string; message: string } = authText.signOut,
): Promise<boolean> {
  const text = authText.signOut;
  if (unsyncedCount === 0) {
    return requestConfirmation({
      title: prompt.title,
      message: prompt.message,
      confirmLabel: text.label,
      cancelLabel: text.cancel,
    });
  }
  return requestConfirmation({
    title: text.unsyncedTitle,
    message: text.formatUnsyncedMessage(unsyncedCount),
    confirmLabel: text.confirmUnsynced,
    cancelLabel: text.cancel,
    isDestructive: true,
  });
}
