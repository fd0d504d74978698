import { useEffect } from 'react';
import { subscribeToResume, useSession, useSessionManager } from '@/data';
import { useServices } from '@/services';

/** Checks the retained accounts at launch, on reconnection and on resume, also while signed out. */
export function useDeletedAccountErasure(): void {
  const sessionManager = useSessionManager();
  const { status } = useSession();
  const { network } = useServices();
  useEffect(() => {
    if (status === 'loading' || status === 'failed') return;
    const eraseAccounts = (): void => void sessionManager.eraseDeletedAccounts();
    const unsubscribeFunctions = [
      // The first report is the current state.
      network.subscribe((isOnline) => isOnline && eraseAccounts()),
      subscribeToResume(eraseAccounts),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [sessionManager, network, status]);
}
