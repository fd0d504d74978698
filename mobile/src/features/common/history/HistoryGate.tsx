import type { ReactNode } from 'react';
import { useIsHistoryComplete } from '@/data';
import { PendingHistoryCard } from './PendingHistoryCard';

/** Shows the first pull's progress in place of `children` until the history is complete. */
export function HistoryGate({ children }: { children: ReactNode }): ReactNode {
  return useIsHistoryComplete() ? children : <PendingHistoryCard />;
}
