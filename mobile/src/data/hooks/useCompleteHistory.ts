import { createContext, use } from 'react';
import { selectIsHistoryComplete, waitForCompleteHistory } from '../store/historyState';
import { useActiveSession, useStoreState } from './useSession';

/** True inside a form that must work before the first pull ends. It must then derive no figure. */
export const PartialHistoryContext = createContext(false);

/** False until this device has pulled the whole account once. It never becomes false again. */
export function useIsHistoryComplete(): boolean {
  return useStoreState(selectIsHistoryComplete);
}

/** Suspends until the history is complete, except inside `PartialHistoryContext`. */
export function useCompleteHistory(): boolean {
  const { store } = useActiveSession();
  const isComplete = useIsHistoryComplete();
  if (!isComplete && !use(PartialHistoryContext)) use(waitForCompleteHistory(store));
  return isComplete;
}
