import { SECOND_MS } from '@cairnwell/core/time';
import { useState, type ComponentProps, type ReactElement } from 'react';
import {
  selectPendingWriteCount,
  selectRejectedWrites,
  useSession,
  useSessionManager,
  type ActiveSession,
} from '@/data';
import { ActionButton, requestConfirmation } from '@/design';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';

const FINAL_SYNC_TIMEOUT_MS = 5 * SECOND_MS;

/** Tries to empty the outbox. Resolves with the number of writes that the server still lacks. */
async function flushOutbox({ store, syncEngine }: ActiveSession): Promise<number> {
  if (selectPendingWriteCount(store.state.getState()) > 0) {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, FINAL_SYNC_TIMEOUT_MS);
      void syncEngine.requestSync().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
  const state = store.state.getState();
  return selectPendingWriteCount(state) + selectRejectedWrites(state).length;
}

function confirmSignOut(unsyncedCount: number): Promise<boolean> {
  const text = authText.signOut;
  if (unsyncedCount === 0) {
    return requestConfirmation({
      title: text.title,
      message: text.message,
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

/** Signs out, after a confirmation unless the account is pending and so has no records. */
export function SignOutButton(
  buttonProps: Pick<ComponentProps<typeof ActionButton>, 'variant' | 'size' | 'icon'>,
): ReactElement {
  const sessionManager = useSessionManager();
  const session = useSession();
  const { crashReporter } = useServices();
  const [isSyncing, setIsSyncing] = useState(false);

  async function handlePress(): Promise<void> {
    if (session.status === 'active') {
      setIsSyncing(true);
      const unsyncedCount = await flushOutbox(session);
      setIsSyncing(false);
      if (!(await confirmSignOut(unsyncedCount))) return;
    }
    // On failure the session becomes `failed`, which has its own screen.
    await sessionManager.signOut().catch((error: unknown) => crashReporter.reportError(error));
  }

  return (
    <ActionButton
      variant="plain"
      size="compact"
      {...buttonProps}
      label={authText.signOut.label}
      isBusy={isSyncing}
      onPress={handlePress}
    />
  );
}
