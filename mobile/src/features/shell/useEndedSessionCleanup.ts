import { useEffect } from 'react';
import { subscribeToResume, useSession, useSessionManager } from '@/data';
import { useServices } from '@/services';

/** Revokes signed-out tokens and erases deleted accounts at launch, on reconnection and on resume. */
export function useEndedSessionCleanup(): void {
  const sessionManager = useSessionManager();
  const { status } = useSession();
  const { network } = useServices();
  useEffect(() => {
    if (status === 'loading' || status === 'failed') return;
    const cleanUpSessions = (): void => {
      void sessionManager.revokePendingTokens();
      void sessionManager.eraseDeletedAccounts();
    };
    const unsubscribeFunctions = [
      // The first report is the current state.
      network.subscribe((isOnline) => isOnline && cleanUpSessions()),
      subscribeToResume(cleanUpSessions),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [sessionManager, network, status]);
}
