import { useSession } from '@/data';
import { requestConfirmation } from '@/design';
import { hasUnsavedWorkout } from '@/features/movement';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';

const text = authText.signOut;

type ConfirmSignOut = (
  unsyncedCount: number,
  prompt?: { title: string; message: string },
) => Promise<boolean>;

/** Shows `prompt`, or a warning when `unsyncedCount` writes or an unsaved workout would be lost. */
export function useSignOutConfirmation(): ConfirmSignOut {
  const services = useServices();
  const session = useSession();
  const store = session.status === 'active' ? session.store : undefined;
  return (unsyncedCount, { title, message } = text) => {
    const warnings = [
      hasUnsavedWorkout(services, store) && text.workoutMessage,
      unsyncedCount > 0 && text.formatUnsyncedMessage(unsyncedCount),
    ].filter(Boolean);
    if (warnings.length === 0)
      return requestConfirmation({
        title,
        message,
        confirmLabel: text.label,
        cancelLabel: text.cancel,
      });
    return requestConfirmation({
      title: unsyncedCount > 0 ? text.unsyncedTitle : text.workoutTitle,
      message: warnings.join(' '),
      confirmLabel: text.confirmUnsynced,
      cancelLabel: text.cancel,
      isDestructive: true,
    });
  };
}
