import { selectHasDraft, useSession } from '@/data';
import { requestConfirmation } from '@/design';
import { hasUnsavedWorkout } from '@/features/movement';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';

const text = authText.signOut;

type ConfirmSignOut = (
  unsyncedCount: number,
  prompt?: { title: string; message: string },
) => Promise<boolean>;

/** Shows `prompt`, or a warning when `unsyncedCount` writes, a workout or a draft would be lost. */
export function useSignOutConfirmation(): ConfirmSignOut {
  const services = useServices();
  const session = useSession();
  const store = session.status === 'active' ? session.store : undefined;
  return (unsyncedCount, { title, message } = text) => {
    const hasDraft = store !== undefined && selectHasDraft(store.state.getState());
    const warnings = [
      unsyncedCount > 0 && {
        title: text.unsyncedTitle,
        message: text.formatUnsyncedMessage(unsyncedCount),
      },
      hasUnsavedWorkout(services, store) && {
        title: text.workoutTitle,
        message: text.workoutMessage,
      },
      hasDraft && { title: text.draftTitle, message: text.draftMessage },
    ].filter((warning) => warning !== false);
    if (!warnings[0])
      return requestConfirmation({
        title,
        message,
        confirmLabel: text.label,
        cancelLabel: text.cancel,
      });
    return requestConfirmation({
      title: warnings[0].title,
      message: warnings.map((warning) => warning.message).join(' '),
      confirmLabel: text.confirmUnsynced,
      cancelLabel: text.cancel,
      isDestructive: true,
    });
  };
}
