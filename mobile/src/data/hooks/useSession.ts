import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../api/apiClient';
import type { ActiveSession, Session, SessionManager } from '../session/sessionManager';
import type { StoreState } from '../store/storeState';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** Provided by the signed-in layout, which unmounts its screens when the session ends. */
export const ActiveSessionContext = createContext<ActiveSession | null>(null);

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

/** `selector` must return the same reference for the same state. */
export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useActiveSession().store.state, selector);
}
