import type { ReactElement, ReactNode } from 'react';
import { PartialHistoryContext } from '@/data';

/** With every route named `entry`, these read records and stay usable during the first pull. */
const PARTIAL_HISTORY_ROUTES = [
  'log',
  'ask',
  'settings',
  'medication/dose',
  'food/scan',
  'food/search',
  'food/speak',
  'wellbeing/check-in',
];

interface PartialHistoryScopeProps {
  routeName: string;
  children: ReactNode;
}

export function PartialHistoryScope({
  routeName,
  children,
}: PartialHistoryScopeProps): ReactElement {
  const isAllowed = routeName.endsWith('/entry') || PARTIAL_HISTORY_ROUTES.includes(routeName);
  return <PartialHistoryContext value={isAllowed}>{children}</PartialHistoryContext>;
}
