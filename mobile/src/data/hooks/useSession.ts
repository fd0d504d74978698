import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../api/apiClient';
import type { ActiveSession, Session, SessionManager } from '../session/sessionManager';
import type { StoreState } from '../store/storeState';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** Provided by the signed-in layout, which unmounts its screens when the session ends. */
export const ActiveSessionContext = createContext<ActiveSession | null>(null);

/** While true, store changes do not render descendants. They catch up when it becomes false. */
export const StorePausedContext = createContext(false);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager)
    throw new Error('useSessionManager requires a SessionManagerContext provider');
  return sessionManager;
}

export function useSession(): Session {
  return useStore(useSessionManager().state);
}

export function useActiveSession(): ActiveSession {
  const session = useContext(ActiveSessionContext);
  if (!session) throw new Error('useActiveSession requires an ActiveSessionContext provider');
  return session;
}

export function useApi(): ApiClient {
  return useActiveSession().api;
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** `selector` must return the same reference for the same state. */
export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  const { state } = useActiveSession().store;
  const subscribe = useContext(StorePausedContext) ? skipSubscription : state.subscribe;
  return useSyncExternalStore(subscribe, () => selector(state.getState()));
}
