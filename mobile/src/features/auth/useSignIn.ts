import type { Credentials } from '@cairnwell/core/accounts';
import { isSameUser, selectUnsyncedCount, useSessionManager } from '@/data';
import { requestConfirmation } from '@/design';
import { hasUnsavedWorkout } from '@/features/movement';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { clearPendingChallenge } from './pendingChallenge';

/** Asks before `credentials` replace another user's session, and resolves with false if declined. */
export function useSignIn(): (credentials: Credentials) => Promise<boolean> {
  const sessionManager = useSessionManager();
  const services = useServices();
  return async (credentials) => {
    const session = sessionManager.state.getState();
    if (session.status === 'active' && !isSameUser(session.account, credentials.account)) {
      const { formatUnsyncedMessage, ...prompt } = authText.switchAccount;
      const unsyncedCount = selectUnsyncedCount(session.store.state.getState());
      const sentences = [
        prompt.message,
        unsyncedCount > 0 && formatUnsyncedMessage(unsyncedCount),
        hasUnsavedWorkout(services, session.store) && authText.signOut.workoutMessage,
      ];
      const message = sentences.filter(Boolean).join(' ');
      if (!(await requestConfirmation({ ...prompt, message, isDestructive: true }))) {
        await sessionManager.revokeToken(credentials.token);
        return false;
      }
    }
    await sessionManager.signIn(credentials);
    clearPendingChallenge(services);
    return true;
  };
}
