import { useState, type ComponentProps, type ReactElement } from 'react';
import { flushOutbox, useSession, useSessionManager } from '@/data';
import { ActionButton } from '@/design';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { useSignOutConfirmation } from './useSignOutConfirmation';

/** Signs out, after a confirmation unless the account is pending and so has no records. */
export function SignOutButton(
  buttonProps: Pick<ComponentProps<typeof ActionButton>, 'variant' | 'size' | 'icon'>,
): ReactElement {
  const sessionManager = useSessionManager();
  const session = useSession();
  const { crashReporter } = useServices();
  const confirmSignOut = useSignOutConfirmation();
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
